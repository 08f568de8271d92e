import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { expect, test } from 'vitest';
import { FRONTEND } from './expo';

registerDynamicLanguage({ swift, kotlin });
const LANGUAGES = { '.swift': 'swift', '.kt': 'kotlin' };

const read = (path) => readFileSync(join(FRONTEND, path), 'utf8');
const sources = ['modules', 'targets']
  .flatMap((folder) =>
    readdirSync(join(FRONTEND, folder), { recursive: true }).map((path) => join(folder, path)),
  )
  .filter((path) => extname(path) in LANGUAGES);

/** tree-sitter marks what it cannot read as ERROR, and stands an empty node in for a missing token. */
function faultyLines(node) {
  const isMissing = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissing) return [node.range().start.line + 1];
  return node.children().flatMap(faultyLines);
}

test.each(sources)('%s has no syntax error', (path) => {
  const faultsIn = (code) => faultyLines(parse(LANGUAGES[extname(path)], code).root());
  expect(faultsIn(read(path))).toEqual([]);
  expect(faultsIn(read(path).replace(/}\s*$/, ''))).not.toEqual([]);
});

test("the app and the widget agree on the activity's attributes", () => {
  expect(read('targets/timer-widget/CookingTimerAttributes.swift')).toBe(
    read('modules/live-timer/ios/CookingTimerAttributes.swift'),
  );
});

test.each([
  ['live-timer', 'ios/LiveTimerModule.swift', ['canScheduleExactAlarms', 'openExactAlarmSettings']],
  ['live-timer', 'android/src/main/java/expo/modules/livetimer/LiveTimerModule.kt', []],
  ['jpeg-on-white', 'android/src/main/java/expo/modules/jpegonwhite/JpegOnWhiteModule.kt', []],
])('%s: %s defines each function that the app calls, as async or not', (folder, path, absent) => {
  const declared = [...read(`modules/${folder}/index.ts`).matchAll(/^ +(\w+)\(.*\): (Promise)?/gm)]
    .filter(([, name]) => !absent.includes(name))
    .map(([, name, isAsync]) => [name, Boolean(isAsync)]);
  const defined = [
    ...read(`modules/${folder}/${path}`).matchAll(/(Async)?Function(?:<.*>)?\("(\w+)"\)/g),
  ].map(([, isAsync, name]) => [name, Boolean(isAsync)]);
  expect(declared.length).toBeGreaterThan(0);
  expect(defined).toEqual(declared);
});
