#!/usr/bin/env node
import { runCommand } from './command/program';

void runCommand(process.argv.slice(2));
