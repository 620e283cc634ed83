import { KOTLIN_SYNTAX, SWIFT_SYNTAX } from './nativeSyntax';
import { readNativeSource, readNativeSurface } from './readNativeSurface';
import { readTypeScriptSurface } from './readTypeScriptSurface';

const contract = readTypeScriptSurface();

// On Android, Expo's permission service builds the permission response.
const androidRecords = Object.fromEntries(
  Object.entries(contract.records).filter(([name]) => name !== 'CapturePermissionResponse'),
);

describe.each([
  { language: 'Swift', syntax: SWIFT_SYNTAX, expected: contract },
  { language: 'Kotlin', syntax: KOTLIN_SYNTAX, expected: { ...contract, records: androidRecords } },
])('the $language engine', ({ syntax, expected }) => {
  const source = readNativeSource(syntax);

  it.each(['functions', 'events', 'records', 'enums', 'viewProps'] as const)(
    'declares the %s of the contract',
    (part) => {
      expect(readNativeSurface(source, syntax)[part]).toEqual(expected[part]);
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
    const surface = readNativeSurface(source.replaceAll(name, 'renamed'), syntax);

    expect(surface[part]).not.toEqual(expected[part]);
  });
});
