import { text as readText } from 'node:stream/consumers';
import { loadVariables } from '../startup/environment';
import { runMain } from '../startup/lifecycle';
import { createAdminProgram } from './createAdminProgram';

runMain(async () => {
  const program = createAdminProgram({
    variables: loadVariables(),
    readStandardInput: () => readText(process.stdin),
    printOutput: text => console.log(text),
  });
  await program.parseAsync();
});
