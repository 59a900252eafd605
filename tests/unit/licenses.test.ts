import licenses from '../../assets/licenses.json';
import { dependencies } from '../../package.json';

function getLicenseText(packageName: string): string | undefined {
  return licenses.packages
    .find(({ name }) => name === packageName)
    ?.paragraphIndexes.map((index) => licenses.paragraphs[index])
    .join('\n');
}

describe('the output of `npm run licenses`', () => {
  it('has a text for every dependency', () => {
    expect(Object.keys(dependencies).filter((name) => !getLicenseText(name))).toEqual([]);
  });

  it.each([
    ['@expo-google-fonts/dm-sans', 'SIL OPEN FONT LICENSE Version 1.1'],
    ['@expo-google-fonts/fraunces', 'SIL OPEN FONT LICENSE Version 1.1'],
    ['@mdi/font', 'TERMS AND CONDITIONS FOR USE, REPRODUCTION, AND DISTRIBUTION'],
  ])('has the font license of %s', (packageName, expectedHeading) => {
    expect(getLicenseText(packageName)).toContain(expectedHeading);
  });

  it('has the standard text for a package without a license file', () => {
    expect(getLicenseText('expo-router')).toMatch(/650 Industries.*\nPermission is hereby granted/);
  });
});
