const fs = require('node:fs');
const path = require('node:path');
const { TextDecoder } = require('node:util');
const { FAILSAFE_SCHEMA, load } = require('js-yaml');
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

// Every scalar is read as text and typed by a schema, so `law: 6100` and `text: 1.500` mean what they say.
const parse = (source, name) => {
  try {
    return load(source, { schema: FAILSAFE_SCHEMA });
  } catch ({ mark, reason, message }) {
    const hint = /alias/.test(reason) ? '; quote any text that starts with *' : '';
    throw new ContentError(`${name}:${(mark?.line ?? 0) + 1}: not valid YAML: ${reason ?? message}${hint}`);
  }
};

// js-yaml is six times as quick as yaml but keeps no positions, so those are worked out only for a message.
const lineFinder = (source) => {
  const lineCounter = new LineCounter();
  let document;
  const lineOf = (keys) => {
    if (keys.length === 0) return 1;
    document ??= parseDocument(source, { schema: 'failsafe', lineCounter });
    const node = document.getIn(keys, true);
    return node?.range ? lineCounter.linePos(node.range[0]).line : lineOf(keys.slice(0, -1));
  };
  return lineOf;
};

/** Reads a YAML file, and can tell on which line any value in it stands. */
const readYamlFile = (file) => {
  const name = path.relative(process.cwd(), file);
  const source = readText(file, name).replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ');
  const lineOf = lineFinder(source);
  const locate = (keys) => `${name}:${lineOf(keys)}`;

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

  return { data: parse(source, name), locate, validate };
};

const readValidYaml = (file, schema) => {
  const { data, validate } = readYamlFile(file);
  return validate(schema, data);
};

module.exports = { readYamlFile, readValidYaml };
