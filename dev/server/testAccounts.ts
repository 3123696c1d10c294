import { CURSOR_COLORS } from '@inkhall/core/design/palettes';
import type { User } from '@inkhall/core/protocol/accounts';

export const TEST_PASSWORD = 'inkhall-dev-password';

/** The first three share the sample projects in the role that they are named after; `new` has no project. */
export const TEST_ACCOUNTS = {
  owner: {
    id: '00000000-0000-4000-8000-0000000000a1',
    email: 'owner@example.com',
    displayName: 'Maya Chen',
    cursorColor: CURSOR_COLORS.indigo,
  },
  editor: {
    id: '00000000-0000-4000-8000-0000000000a2',
    email: 'editor@example.com',
    displayName: 'Priya Nair',
    cursorColor: CURSOR_COLORS.purple,
  },
  viewer: {
    id: '00000000-0000-4000-8000-0000000000a3',
    email: 'viewer@example.com',
    displayName: 'Amara Okafor',
    cursorColor: CURSOR_COLORS.pink,
  },
  new: {
    id: '00000000-0000-4000-8000-0000000000a4',
    email: 'new@example.com',
    displayName: 'Sam Rivera',
    cursorColor: CURSOR_COLORS.green,
  },
} satisfies Record<string, User>;

/** Further authors and members of the sample projects. */
export const COLLEAGUE_ACCOUNTS = {
  jonas: {
    id: '00000000-0000-4000-8000-0000000000a5',
    email: 'jonas@example.com',
    displayName: 'Jonas Weber',
    cursorColor: CURSOR_COLORS.orange,
  },
  leo: {
    id: '00000000-0000-4000-8000-0000000000a6',
    email: 'leo@example.com',
    displayName: 'Leo Santos',
    cursorColor: CURSOR_COLORS.teal,
  },
} satisfies Record<string, User>;

/** People whom the identity provider knows, but who have no Inkhall account. */
export const PROVIDER_ONLY_LOGINS = {
  guest: { id: 'guest', email: 'guest@example.com', displayName: 'Noor Haddad' },
  unverified: { id: 'unverified', email: 'unverified@example.com', displayName: 'Alex Moreau' },
};
