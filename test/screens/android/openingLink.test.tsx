import { screen } from '@testing-library/react-native';
import { addInstaller, addRequest, addUser } from '../../support/data';
import { openApp } from '../support/app';
import { phone } from '../support/phone';

test('fault: one link, Back, then another link opens the second job, and the icon then opens none', async () => {
  const [installer, household] = [await addInstaller(), await addUser()];
  for (const title of ['First job', 'Second job']) {
    phone.launchUrl = `vinemesterul://jobs/${(await addRequest(household, { title })).id}`;
    await openApp(installer);
    expect(await screen.findByTestId('job-summary')).toHaveTextContent(title, { exact: false });
    // Back ends the activity and its views. The JavaScript lives on, and hears no event for the next link.
    screen.unmount();
  }

  await openApp(installer);
  await screen.findByRole('heading', { name: 'Jobs' });
  expect(screen.queryByTestId('job-summary')).not.toBeOnTheScreen();
});
