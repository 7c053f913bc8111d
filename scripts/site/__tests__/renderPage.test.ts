import { PAGE_FILE_NAMES, renderPage } from '../renderPage';

const VARIABLES = { PUBLISHER_NAME: 'Ada & Co', EXPO_PUBLIC_SUPPORT_EMAIL: 'help@daybound.test' };

describe.each(PAGE_FILE_NAMES)('%s', (fileName) => {
  it('links to the support address', () => {
    expect(renderPage(fileName, VARIABLES)).toContain('href="mailto:help@daybound.test');
  });

  it('escapes the publisher name', () => {
    expect(renderPage(fileName, VARIABLES)).toContain('Ada &amp; Co');
  });

  it('leaves no placeholder', () => {
    expect(renderPage(fileName, VARIABLES)).not.toContain('{{');
  });

  it.each(Object.keys(VARIABLES))('throws if %s is empty', (name) => {
    expect(() => renderPage(fileName, { ...VARIABLES, [name]: '' })).toThrow(name);
  });
});
