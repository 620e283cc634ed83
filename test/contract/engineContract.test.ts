import { readKotlinSource, readKotlinSurface } from './readKotlinSurface';
import { readSwiftSource, readSwiftSurface } from './readSwiftSurface';
import { readTypeScriptSurface } from './readTypeScriptSurface';

const contract = readTypeScriptSurface();

// On Android, Expo's permission service builds the permission response.
const androidRecords = Object.fromEntries(
  Object.entries(contract.records).filter(([name]) => name !== 'CapturePermissionResponse'),
);

const ENGINES = [
  {
    language: 'Swift',
    source: readSwiftSource(),
    readSurface: readSwiftSurface,
    expected: contract,
  },
  {
    language: 'Kotlin',
    source: readKotlinSource(),
    readSurface: readKotlinSurface,
    expected: { ...contract, records: androidRecords },
  },
];

describe.each(ENGINES)('the $language engine', ({ source, readSurface, expected }) => {
  it.each(['functions', 'events', 'records', 'enums', 'viewProps'] as const)(
    'declares the %s of the contract',
    (part) => {
      expect(readSurface(source)[part]).toEqual(expected[part]);
    },
  );

  it.each([
    ['functions', 'setTorch'],
    ['events', 'recordingFinished'],
    ['records', 'stopThresholdBytes'],
    ['enums', 'cinematicExtended'],
    ['enums', 'ERR_FILE_ACCESS'],
    ['viewProps', 'outputKind'],
  ] as const)('differs in its %s once %s is renamed', (part, name) => {
    const surface = readSurface(source.replaceAll(name, 'renamed'));

    expect(surface[part]).not.toEqual(expected[part]);
  });
});
