import { emailSchema } from '@inkhall/core/protocol/accounts';

/** `Sam Rivera <sam@example.org>` or `"Rivera, Sam" <sam@example.org>`, as mail apps copy an address. */
const NAMED_ADDRESS_PATTERN = /(?:^|[\s,;])(?:"[^"]*"\s*|[^,;<>@"]*)<([^<>]*)>/g;
const SEPARATOR_PATTERN = /mailto:|[\s,;<>，；、]/i;

type EmailListResult =
  { isValid: true; emails: string[] } | { isValid: false; invalidText: string };

/** Returns the distinct normalised addresses in `text`, or its first part that is not an address. */
export function parseEmailList(text: string): EmailListResult {
  const parts = text.replace(NAMED_ADDRESS_PATTERN, ' $1 ').split(SEPARATOR_PATTERN);
  const emails = new Set<string>();
  for (const part of parts.filter(Boolean)) {
    const result = emailSchema.safeParse(part);
    if (!result.success) {
      return { isValid: false, invalidText: part };
    }
    emails.add(result.data);
  }
  return { isValid: true, emails: [...emails] };
}
