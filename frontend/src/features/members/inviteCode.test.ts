import { buildDraftCommittee, buildMembership } from '../../testing/builders';
import { createInviteMessages } from './invite/inviteMessages';
import { findInviteCodes, findLinkedCode, getInviteLink } from './inviteCode';

describe('findInviteCodes', () => {
  it.each([
    'K7M4QX',
    'k7m 4qx',
    'K7M-4QX',
    ' K7M\u00A04QX\n',
    '\u200EK7M–4QX\u200F',
    'K۷M ٤QX',
    '*K7M4QX*',
    'https://baari.example.com/join/K7M4QX',
    'https://baari.example.com/join/k7m4qx/?fbclid=ABCDEF',
    'baari://join/K7M4QX',
    'the code is k7m 4qx, see you',
    '[09/01, 10:15] Ayesha: Join SAVERS, code: K7M4QX',
    'کمیٹی کا کوڈ K7M4QX ہے',
    'Rs 250 000 or 234567, use K7M-4QX',
    'Enter the code sender gave you: K7M4QX',
  ])('finds the code in %j', (text) => {
    expect(findInviteCodes(text)).toEqual(['K7M4QX']);
  });

  it.each([
    '',
    'K7M4Q',
    'K7M4QXZ',
    'https://baari.example.com/join/K7M4',
    'thanks for the message',
  ])('finds no code in %j', (text) => {
    expect(findInviteCodes(text)).toEqual([]);
  });
});

describe.each(['en', 'ur'])('messages in locale %s', (locale) => {
  const committee = buildDraftCommittee({ name: 'Code SAVERS' });
  const messages = createInviteMessages(committee, 'https://baari.example.com', locale);
  const buildClaimCode = (code) => ({ code, expiresAt: '2027-01-23T09:00:00Z' });

  it('ends an invite with the bare link on its own line', () => {
    expect(messages.getInviteMessage('K7M4QX').split('\n').at(-1)).toBe(
      'https://baari.example.com/join/K7M4QX',
    );
  });

  it('reads back the code of an invite whose committee name resembles a code', () => {
    expect(findInviteCodes(messages.getInviteMessage('K7M4QX'))).toEqual(['K7M4QX']);
  });

  it('reads back the code of a claim', () => {
    expect(findInviteCodes(messages.getClaimMessage('Rubina', buildClaimCode('K7M4QX')))).toEqual([
      'K7M4QX',
    ]);
  });

  it('reads back every code of a group message', () => {
    const slots = ['K7M4QX', 'R2D3TW'].map((code) =>
      buildMembership({ claimCode: buildClaimCode(code) }),
    );
    expect(findInviteCodes(messages.getGroupClaimMessage(slots))).toEqual(['K7M4QX', 'R2D3TW']);
  });
});

it('takes no code from an unrelated QR code', () => {
  expect(findLinkedCode('WIFI:S:SAVERS;T:WPA;;')).toBeUndefined();
});

it('builds a link from an API address with a trailing slash', () => {
  expect(getInviteLink('https://baari.example.com/', 'K7M4QX')).toBe(
    'https://baari.example.com/join/K7M4QX',
  );
});
