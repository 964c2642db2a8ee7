/** Opens the locked simulated board, and nothing else. */
export const TEST_TOKEN = 'pinhelm-dev-token';
