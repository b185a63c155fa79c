// Usage: npx tsx .ci/check-native-targets.ts, after `expo prebuild`. It compiles nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { darkColors } from '@/constants/colors';
import { recordSchemas } from '@/database/record-types';
import * as contract from '@/extensions/contract';
import { WEIGHT_UNITS } from '@/utils/weight-unit';

registerDynamicLanguage({ swift });

const ANDROID_DIRECTORY = 'android/app/src/main';
const XCODE_PROJECT = 'ios/Scutebook.xcodeproj/project.pbxproj';
const LAYOUT_REGISTRY_SCRIPT = 'node_modules/expo-widgets/scripts/build-layout-registry.mjs';
const APP_GROUP = 'group.app.scutebook';

const EXPECTED_TEXTS: Record<string, string[]> = {
  [XCODE_PROJECT]: [
    'app.scutebook.widgets',
    'Embed Foundation Extensions',
    'app.scutebook.watch',
    'Embed Watch Content',
    '../targets/intents',
    'Contract.swift',
  ],
  'ios/Scutebook/Scutebook.entitlements': [APP_GROUP],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': [APP_GROUP],
  'ios/ExpoWidgetsTarget/index.swift': ['DueToday()', 'QuickWeight()'],
  'targets/intents/AppShortcuts.swift': ['LogFeedingIntent', 'LogWeightIntent', 'WhatsDueIntent'],
  [`${ANDROID_DIRECTORY}/AndroidManifest.xml`]: [
    '.DueTodayProvider',
    '.QuickWeightProvider',
    '@xml/shortcuts',
    'android:scheme="scutebook"',
  ],
  [`${ANDROID_DIRECTORY}/res/xml/due_today_info.xml`]: ['updatePeriodMillis="1800000"'],
  [`${ANDROID_DIRECTORY}/res/xml/shortcuts.xml`]: ['log/feeding', 'log/weight', '://today'],
  [`${ANDROID_DIRECTORY}/res/values/colors.xml`]: ['iconBackground'],
};

const commandShapes = contract.commandSchema.options.map((option) => option.shape);

/** The fields of each Swift struct, and the cases of each Swift enum. */
const EXPECTED_MEMBERS: Record<string, readonly string[]> = {
  Snapshot: Object.keys(contract.snapshotSchema.shape),
  SnapshotDay: Object.keys(contract.snapshotDaySchema.shape),
  SnapshotTask: Object.keys(contract.snapshotTaskSchema.shape),
  SnapshotAnimal: Object.keys(contract.snapshotAnimalSchema.shape),
  Receipt: Object.keys(contract.receiptSchema.shape),
  Command: commandShapes.flatMap((shape) => Object.keys(shape)),
  CommandType: commandShapes.map((shape) => shape.type.value),
  FeedingResult: recordSchemas.feeding.shape.accepted.options,
  WeightUnit: WEIGHT_UNITS,
};

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

const swiftRoots = new Map(
  globSync(['targets/**/*.swift', 'ios/ExpoWidgetsTarget/*.swift']).map((filePath) => [
    filePath,
    parse('swift', readText(filePath)).root(),
  ]),
);

/** The parser recovers from a missing token by inserting an empty node. */
function findSyntaxErrors(node: SgNode): string[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [`line ${start.line + 1}`];
  return node.children().flatMap(findSyntaxErrors);
}

function getMemberNames(typeName: string): (string | undefined)[] {
  const declaration = [...swiftRoots.values()]
    .flatMap((root) => root.findAll({ rule: { kind: 'class_declaration' } }))
    .find((node) => new RegExp(`^(struct|enum) ${typeName}:`).test(node.text()));
  const memberKind = declaration?.text().startsWith('enum') ? 'enum_entry' : 'property_declaration';
  const members = declaration?.field('body')?.children() ?? [];
  return members.filter((node) => node.is(memberKind)).map((node) => node.field('name')?.text());
}

for (const [filePath, texts] of Object.entries(EXPECTED_TEXTS)) {
  test(`${filePath} names its targets`, () => {
    const missingTexts = texts.filter((text) => !readText(filePath).includes(text));
    assert.deepEqual(missingTexts, []);
  });
}

for (const [filePath, root] of swiftRoots) {
  test(`${filePath} parses`, () => assert.deepEqual(findSyntaxErrors(root), []));
}

for (const [typeName, expectedNames] of Object.entries(EXPECTED_MEMBERS)) {
  test(`${typeName} has the same members in Swift and TypeScript`, () => {
    assert.deepEqual(new Set(getMemberNames(typeName)), new Set(expectedNames));
  });
}

// The native builds run this script. It fails if a layout's imports need the app's runtime.
for (const platform of ['ios', 'android']) {
  test(`the ${platform} widget layouts build`, () => {
    const env = { ...process.env, API_URL: 'https://localhost' };
    execFileSync(process.execPath, [LAYOUT_REGISTRY_SCRIPT, '.', platform], { env, stdio: 'pipe' });
  });
}

test('Swift and TypeScript have the same contract version', () => {
  const version = /let contractVersion = (\d+)/.exec(readText('targets/_shared/Contract.swift'));
  assert.equal(Number(version?.[1]), contract.CONTRACT_VERSION);
});

test('the watch uses the colours of the dark theme', () => {
  const matches = readText('targets/watch/Palette.swift').matchAll(/(\w+) = Color\(rgb: 0x(\w+)/g);
  const palette = Object.fromEntries([...matches].map(([, name, hex]) => [name, `#${hex}`]));
  assert.ok('accent' in palette);
  assert.deepEqual({ ...darkColors, ...palette }, darkColors);
});
