#!/usr/bin/env node
import { explain } from './explain';
import { program } from './program';

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error) ?? error);
  process.exitCode = 1;
}
