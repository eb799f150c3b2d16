import { sql } from 'kysely';
import type { Context } from '../../infra/context';
import type { Db, Tx } from '../../infra/database/database';

const hashOf = ({ keys }: Context, slug: string): string => keys.hash('slug', slug);

export async function isSlugFree(
  ctx: Context,
  db: Db,
  professionalId: string,
  slug: string,
): Promise<boolean> {
  const { rows } = await sql`
    select 1 from professionals where slug = ${slug} and id <> ${professionalId}
    union all
    select 1 from published_slugs
    where hash = ${hashOf(ctx, slug)} and professional_id is distinct from ${professionalId}`.execute(db);
  return rows.length === 0;
}

/** Makes two practices that want one slug take turns, until the transaction ends. */
export async function lockSlug(tx: Tx, slug: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${`slug ${slug}`}))`.execute(tx);
}

/** Patients keep links, so a published slug stays with its practice for good. */
export async function keepSlug(ctx: Context, tx: Tx, professionalId: string, slug: string): Promise<void> {
  await tx
    .insertInto('publishedSlugs')
    .values({ hash: hashOf(ctx, slug), professionalId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Where a slug that a published practice once had now leads. */
export async function currentSlugFor(ctx: Context, oldSlug: string): Promise<string | null> {
  const practice = await ctx.db
    .selectFrom('publishedSlugs as old')
    .innerJoin('professionals as p', 'p.id', 'old.professionalId')
    .select('p.slug')
    .where('old.hash', '=', hashOf(ctx, oldSlug))
    .where('p.published', '=', true)
    .executeTakeFirst();
  return practice?.slug ?? null;
}
