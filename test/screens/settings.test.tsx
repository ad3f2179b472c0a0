import { screen } from '@testing-library/react-native';
import { getLocales, useLocales } from 'expo-localization';

import { darkColors } from '@/constants/palette';
import de from '@/locales/de.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';

import { pressControl } from '../support/actions';
import { registerCleanup } from '../support/cleanup';
import { launchApp } from '../support/renderApp';

jest.mock('expo-localization', () => {
  const localization = jest.requireActual('expo-localization');
  return { ...localization, useLocales: jest.fn(localization.getLocales) };
});

it('shows the signed-in email', async () => {
  const { guard } = await launchApp();

  await pressControl('Settings');

  expect(screen.getByText(guard.user.email)).toBeOnTheScreen();
});

it('applies the chosen theme', async () => {
  await launchApp();
  await pressControl('Settings');

  await pressControl('Theme, System');
  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: darkColors.text });
});

it('keeps a preference after a restart', async () => {
  const app = await launchApp();
  await pressControl('Settings');
  await pressControl('Sounds', 'switch');

  await app.restart();
  await pressControl('Settings');

  expect(screen.getByRole('switch', { name: 'Sounds' })).not.toBeChecked();
});

describe('the language', () => {
  it("follows the system's by default", async () => {
    jest.mocked(useLocales).mockReturnValue([{ ...getLocales()[0], languageCode: 'fr' }]);
    registerCleanup(() => void jest.mocked(useLocales).mockImplementation(getLocales));

    await launchApp({ stage: 'newInstall' });

    expect(screen.getByText(fr.signIn.subtitle)).toBeOnTheScreen();
  });

  it('can be chosen on Sign-in', async () => {
    await launchApp({ stage: 'newInstall' });

    await pressControl('Language, English');
    await pressControl('Español', 'radio');

    expect(screen.getByText(es.signIn.subtitle)).toBeOnTheScreen();
  });

  it('can be chosen in Settings', async () => {
    await launchApp();
    await pressControl('Settings');

    await pressControl('Language, System');
    await pressControl('Deutsch', 'radio');

    expect(screen.getByRole('heading', { name: de.settings.title })).toBeOnTheScreen();
  });

  it('applies to the reason and the date of a Result', async () => {
    const app = await launchApp({ preferences: { language: 'de' } });

    await app.scan(app.api.addPass({ validFrom: '2027-06-16T07:00:00.000Z' }).token);

    expect(
      screen.getByText(de.reasons.NOT_YET_VALID.replace('%{time}', '09:00')),
    ).toBeOnTheScreen();
    expect(screen.getByText('Mittwoch, 16. Juni')).toBeOnTheScreen();
  });
});
