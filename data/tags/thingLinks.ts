import { idSchema } from '@data/records/fieldSchemas';

const SCHEME_PREFIX = 'holdall://thing/';

function getPrefixes(linkDomain: string | null): string[] {
  return linkDomain
    ? [`https://${linkDomain}/thing/`, SCHEME_PREFIX]
    : [SCHEME_PREFIX];
}

/** Returns a tag's URI records. iOS reads only the first, and only an https one, in the background. */
export function createTagUris(
  thingId: string,
  linkDomain: string | null,
): string[] {
  return getPrefixes(linkDomain).map(prefix => prefix + thingId);
}

/** Returns the link for a label or a notification. */
export function createThingUrl(
  thingId: string,
  linkDomain: string | null,
): string {
  return `${getPrefixes(linkDomain)[0]}${thingId}`;
}

/** Returns the id of the Thing that `url` names, or null for any other text. */
export function parseThingUrl(
  url: string,
  linkDomain: string | null,
): string | null {
  const normalizedUrl = url.trim().toLowerCase();
  const prefix = getPrefixes(linkDomain).find(candidate =>
    normalizedUrl.startsWith(candidate.toLowerCase()),
  );
  if (!prefix) {
    return null;
  }
  const [path = ''] = normalizedUrl.slice(prefix.length).split(/[?#]/);
  return idSchema.safeParse(path.replace(/\/$/, '')).data ?? null;
}
