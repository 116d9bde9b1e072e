#!/usr/bin/env node
const { runContentTool } = require('./content/cli');

process.exitCode = runContentTool(process.argv.slice(2), { env: process.env, print: console.log });
