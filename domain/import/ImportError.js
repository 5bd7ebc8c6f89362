import { CodedError } from '../../utils/CodedError';

/**
 * A file that cannot be imported. `code` is one of fileTooLarge, unsupportedEncoding,
 * notWorkoutFile, missingColumns, tooManyRecords, ambiguousDates and unitRequired.
 */
export class ImportError extends CodedError {
  constructor(code, message, details = {}) {
    super(code, message);
    this.details = details;
  }
}
