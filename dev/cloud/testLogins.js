export const TEST_LOGINS = {
  free: { email: 'free@repcall.test', password: 'repcall-test' },
  subscriber: { email: 'subscriber@repcall.test', password: 'repcall-test' },
};
