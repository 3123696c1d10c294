import { createLogger } from '../../src/shared/logging/logger';

test.each(['Bearer secret-value', 'wss://example.com/realtime?projectId=1&token=secret-value'])(
  'redacts the token in "%s"',
  message => {
    const logger = createLogger();

    logger.logError('Request failed', new Error(message));

    expect(logger.getLogText()).not.toContain('secret-value');
  },
);

test('omits the input that a JSON syntax error quotes', () => {
  const logger = createLogger();

  logger.logError('Parsing failed', new SyntaxError('"Salary plan" is not valid JSON'));

  expect(logger.getLogText()).toMatch(/Parsing failed: SyntaxError$/);
});

test('retains only the latest 500 entries', () => {
  const logger = createLogger();

  for (let index = 1; index <= 501; index++) {
    logger.logInfo(`Entry ${index}`);
  }

  expect(logger.getLogText().split('\n')[0]).toMatch(/Entry 2$/);
});
