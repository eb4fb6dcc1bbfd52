import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseSync, types} from '@babel/core';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
const PARSE_OPTIONS = {
  babelrc: false,
  configFile: false,
  parserOpts: {plugins: ['jsx']},
};

/** Returns the string literals that `expression` can evaluate to. */
function getLiteralValues(expression) {
  if (types.isStringLiteral(expression)) {
    return [expression.value];
  }
  if (types.isConditionalExpression(expression)) {
    return [expression.consequent, expression.alternate].flatMap(
      getLiteralValues,
    );
  }
  if (types.isArrayExpression(expression)) {
    return expression.elements.flatMap(getLiteralValues);
  }
  return [];
}

function getCalleeName({callee}) {
  return types.isMemberExpression(callee) ? callee.property.name : callee.name;
}

function findCalls(filePath) {
  const source = readFileSync(filePath, 'utf8');
  const calls = [];
  types.traverseFast(parseSync(source, PARSE_OPTIONS), node => {
    if (types.isCallExpression(node) || types.isNewExpression(node)) {
      calls.push(node);
    }
  });
  return calls;
}

function getFirstArguments(calls, calleeName) {
  const values = calls
    .filter(call => getCalleeName(call) === calleeName)
    .flatMap(call => getLiteralValues(call.arguments[0]));
  return [...new Set(values)];
}

/**
 * Returns the literal first arguments of `t()` and `new AppError()` in src/.
 * Keys and codes that are computed at run time are not included.
 */
export function findSourceKeys() {
  const calls = readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(fileName => findCalls(path.join(SOURCE_DIRECTORY, fileName)));
  return {
    translationKeys: getFirstArguments(calls, 't'),
    errorCodes: getFirstArguments(calls, 'AppError'),
  };
}
