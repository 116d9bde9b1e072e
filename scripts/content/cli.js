const { audit } = require('./audit');
const { build } = require('./build');
const { check } = require('./check');
const { confirm } = require('./confirm');
const { ContentError } = require('./ContentError');
const { findFolders } = require('./folders');
const { importStatutes } = require('./import/importStatutes');
const { review } = require('./review');
const { stats } = require('./stats');

const USAGE = `Usage: npm run content -- <command>

  check [SCOPE...]            apply the mechanical rules, and list what a change in the law voided
  review sheet [SCOPE...]     print the questions that need a blind solve: stems and options only
  review answers FILE         record a reader's blind answers
  review pending [SCOPE...]   print in full the items that need a read-through
  review verdicts FILE        record a read-through's verdicts
  audit Q C SEED [SCOPE...]   send Q questions and C cards, drawn at random, back to review
  build [--store]             write the verified items as the app's bank; --store needs official wording
  confirm                     fail unless the built bank is current and holds the official wording
  stats [SCOPE...]            count the items; for a topic, list the points and articles already used
  import CHECKOUT             make the statutes folder from a clone of onurcan-b/acik-mevzuat

A SCOPE is a subject (civil), a topic (civil.wills), an id (05-014) or "roads". See docs/content.md.`;

const COMMANDS = { check, review, audit, build, confirm, stats, import: importStatutes };

/** Runs one command and gives its exit code. */
const runContentTool = ([command, ...args], { env, print }) => {
  const wantsHelp = [command, ...args].includes('--help');
  if (wantsHelp || !Object.hasOwn(COMMANDS, command)) {
    print(USAGE);
    return wantsHelp ? 0 : 2;
  }
  try {
    return COMMANDS[command]({ folders: findFolders(env), args, print }) ?? 0;
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    print(error.message);
    return 1;
  }
};

module.exports = { runContentTool };
