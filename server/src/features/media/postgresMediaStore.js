import sql, { bulk } from 'sql-template-tag';

/** A media store holds the bytes of each named rendition of a media key. */
export const createPostgresMediaStore = db => ({
  async putRenditions(key, renditions) {
    const rows = Object.entries(renditions).map(([rendition, bytes]) => [key, rendition, bytes]);
    await db.execute(sql`insert into media_renditions values ${bulk(rows)}`);
  },

  async getRendition(key, rendition) {
    const row = await db.queryRow(sql`
      select bytes from media_renditions where key = ${key} and rendition = ${rendition}`);
    return row?.bytes ?? null;
  },

  async deleteRenditions(keys) {
    await db.execute(sql`delete from media_renditions where key = any(${keys})`);
  },
});
