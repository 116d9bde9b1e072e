const fs = require('node:fs');
const path = require('node:path');
const { TextDecoder } = require('node:util');
const { LineCounter, parseDocument } = require('yaml');
const { ContentError } = require('./ContentError');

const MAX_FILE_BYTES = 2_000_000;

const readText = (file, name) => {
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new ContentError(`${name}:1: there is no such file`);
  if (stats.size > MAX_FILE_BYTES) throw new ContentError(`${name}:1: the file is over 2 MB`);
  const bytes = fs.readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ContentError(`${name}:1: the file is not UTF-8; save it again as UTF-8`);
  }
};

/**
 * Reads a YAML file, and can tell on which line any value in it stands.
 * Every scalar is read as text and typed by a schema, so `law: 6100` and `text: 1.500` mean what they say.
 */
const readYamlFile = (file) => {
  const name = path.relative(process.cwd(), file);
  const lineCounter = new LineCounter();
  const source = readText(file, name).replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ');
  const document = parseDocument(source, {
    schema: 'failsafe',
    lineCounter,
    prettyErrors: false,
  });
  const at = (offset) => `${name}:${lineCounter.linePos(offset).line}`;

  const [error] = document.errors;
  if (error) throw new ContentError(`${at(error.pos[0])}: not valid YAML: ${error.message}`);

  const locate = (keys) => {
    if (keys.length === 0) return at(0);
    const node = document.getIn(keys, true);
    return node?.range ? at(node.range[0]) : locate(keys.slice(0, -1));
  };

  /** Gives `value` as the schema types it, or throws with a line for each thing that is wrong. */
  const validate = (schema, value, keys = []) => {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const lines = result.error.issues.map((issue) => {
      const field = issue.path.filter((key) => typeof key === 'string').join('.');
      const place = locate([...keys, ...issue.path, ...(issue.keys?.slice(0, 1) ?? [])]);
      return [place, field, issue.message].filter(Boolean).join(': ');
    });
    throw new ContentError(lines.join('\n'));
  };

  try {
    return { data: document.toJS(), locate, validate };
  } catch (failure) {
    throw new ContentError(`${at(0)}: ${failure.message}; quote any text that starts with *`);
  }
};

const readValidYaml = (file, schema) => {
  const { data, validate } = readYamlFile(file);
  return validate(schema, data);
};

module.exports = { readYamlFile, readValidYaml };
