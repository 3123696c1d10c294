import path from 'node:path';
import { runMain, waitForShutdownSignal } from '@inkhall/server/startup/lifecycle';
import { readDevelopmentOptions } from './developmentOptions';
import { startStandInServer } from './startStandInServer';
import { TEST_ACCOUNTS, TEST_PASSWORD } from './testAccounts';

runMain(async () => {
  const options = readDevelopmentOptions();
  const server = await startStandInServer(options);
  const emails = Object.values(TEST_ACCOUNTS).map(account => account.email);
  console.log(`Server address  ${server.baseUrl}`);
  console.log(`CA certificate  ${path.join(options.dataDirectory, 'ca.pem')}`);
  console.log(`Test logins     ${emails.join(', ')}`);
  console.log(`Password        ${TEST_PASSWORD}`);

  await waitForShutdownSignal();
  await server.close();
});
