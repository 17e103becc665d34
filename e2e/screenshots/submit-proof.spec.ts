import {
  captureScreen,
  createActiveCommittee,
  expect,
  failRequests,
  getContribution,
  getDate,
  recordCash,
  reviewProof,
  setOffline,
  stallRequests,
  submitProof,
  test,
} from '../support';
import {
  attachImage,
  createDueContribution,
  getSubmitPath,
  submitProofForm,
  UPLOAD_PATH,
} from '../support/proofs';

const CONTRIBUTION_PATH = /^\/(contributions|rounds)/;

test('form, crop and result', async ({ signUp, openApp }) => {
  const { member, path } = await createDueContribution(signUp);
  const page = await openApp(member, path);
  const submitButton = page.getByRole('button', { name: 'Submit' });
  await expect(submitButton).toBeVisible();
  await captureScreen(page, 'submit-proof/empty');

  await page.getByRole('textbox', { name: 'Amount paid' }).fill('12000');
  await submitButton.click();
  await expect(page.getByText('Add a photo of the receipt').first()).toBeVisible();
  await captureScreen(page, 'submit-proof/invalid');

  await attachImage(page);
  await page.getByRole('textbox', { name: 'Amount paid' }).fill('10000');
  await page.getByRole('textbox', { name: 'Reference' }).fill('48210937');
  await captureScreen(page, 'submit-proof/filled');

  await page.getByRole('button', { name: 'View photo' }).click();
  await captureScreen(page, 'submit-proof/photo');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Crop' }).click();
  await page.getByRole('slider', { name: 'Bottom right corner' }).hover();
  await page.mouse.down();
  await page.mouse.move(320, 480, { steps: 10 });
  await page.mouse.up();
  await captureScreen(page, 'submit-proof/crop');
  await page.getByRole('button', { name: 'Rotate' }).click();
  await captureScreen(page, 'submit-proof/crop-rotated');
  await page.getByRole('button', { name: 'Reset' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await submitButton.click();
  await expect(page.getByRole('heading', { name: 'Proof sent' })).toBeVisible();
  await captureScreen(page, 'submit-proof/sent');
});

test('rejected part payment for another slot', async ({ signUp, openApp, server }) => {
  const admin = await signUp('Ayesha Khan');
  const memberName = 'Syeda Nasreen Fatima Bukhari, Street 14 (second slot)';
  const committee = await createActiveCommittee(admin, {
    name: 'خاندان کی کمیٹی',
    contributionMinor: 25_000_000,
    startDate: getDate(-6),
    members: [memberName],
    paymentInstructions: 'Meezan Bank, Ayesha Khan\nPK36MEZN0001234567890123',
  });
  const contribution = await getContribution(admin, committee, { memberName });
  const partlyPaid = await recordCash(admin, contribution, { amountMinor: 10_000_000 });
  await reviewProof(admin, await submitProof(admin, partlyPaid), 'The amount is cut off');
  await server.runJobs();

  const page = await openApp(admin, getSubmitPath(committee, contribution));
  await expect(page.getByText('The amount is cut off')).toBeVisible();
  await captureScreen(page, 'submit-proof/rejected');

  await page.getByRole('textbox', { name: 'Amount paid' }).fill('50000');
  await page.getByRole('textbox', { name: 'Reference' }).focus();
  await captureScreen(page, 'submit-proof/part-payment');

  await submitProofForm(page);
  await expect(page.getByRole('button', { name: 'Review now' })).toBeVisible();
  await captureScreen(page, 'submit-proof/sent-by-admin');
});

test('denied camera', async ({ signUp, openApp }) => {
  const { member, path } = await createDueContribution(signUp);
  const page = await openApp(member, path, { permissions: { camera: 'denied' } });
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'submit-proof/camera-denied');
});

test('queued, slow, refused and paid', async ({ signUp, openApp }) => {
  const { admin, member, contribution, path } = await createDueContribution(signUp);
  const page = await openApp(member, path);
  await expect(page.getByRole('button', { name: 'Submit' })).toBeVisible();
  await setOffline(page, true);
  await submitProofForm(page);
  await expect(page.getByRole('heading', { name: 'Proof saved' })).toBeVisible();
  await captureScreen(page, 'submit-proof/queued');

  const releaseUpload = await stallRequests(page, UPLOAD_PATH);
  await setOffline(page, false);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'submit-proof/slow');

  const partlyPaid = await recordCash(admin, contribution, { amountMinor: 400_000 });
  releaseUpload();
  await expect(page.getByText("This proof wasn't sent")).toBeVisible();
  await captureScreen(page, 'submit-proof/refused');

  await recordCash(admin, partlyPaid);
  await expect(page.getByRole('heading', { name: 'No proof needed' })).toBeVisible();
  await captureScreen(page, 'submit-proof/not-needed');

  await page.getByRole('button', { name: 'Discard' }).click();
  await captureScreen(page, 'submit-proof/discard');
  await page.getByRole('button', { name: 'Discard proof' }).click();
  await expect(page.getByRole('heading', { name: 'Paid in full' })).toBeVisible();
  await captureScreen(page, 'submit-proof/paid');
});

test('loading and error', async ({ signUp, openApp }) => {
  const { member, path } = await createDueContribution(signUp);
  const loadingPage = await openApp(member, path, {
    beforeLoad: (page) => stallRequests(page, CONTRIBUTION_PATH),
  });
  await expect(loadingPage.getByRole('heading', { name: 'Add proof' })).toBeVisible();
  await captureScreen(loadingPage, 'submit-proof/loading');

  const errorPage = await openApp(member, path, {
    beforeLoad: (page) => failRequests(page, CONTRIBUTION_PATH),
  });
  await expect(errorPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(errorPage, 'submit-proof/error');
});
