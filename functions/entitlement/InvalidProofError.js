/** A definite answer: the proof is not a subscription of this app. A retry cannot change it. */
export class InvalidProofError extends Error {
  name = 'InvalidProofError';
}
