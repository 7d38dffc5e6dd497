ALTER TABLE "feed" ADD COLUMN "json" text;--> statement-breakpoint
DO $$
DECLARE
  entity text;
  table_name text;
  fields text;
BEGIN
  FOR entity IN SELECT DISTINCT feed.entity FROM feed LOOP
    table_name := regexp_replace(lower(regexp_replace(entity, '[A-Z]', '_\&')), 'y$', 'ie') || 's';
    -- Each column gives "fieldName":value, or null when it has no value.
    SELECT string_agg(format(
      CASE WHEN atttypid = 'timestamptz'::regtype
        THEN '''"%s":'' || to_json(to_char(%I, ''YYYY-MM-DD"T"HH24:MI:SS.MS"Z"''))::text'
        ELSE '''"%s":'' || to_json(%I)::text'
      END,
      left(attname, 1) || substr(replace(initcap(attname), '_', ''), 2), attname
    ), ', ' ORDER BY attnum) INTO fields
    FROM pg_attribute
    WHERE attrelid = table_name::regclass AND attnum > 0 AND NOT attisdropped AND attname <> 'space_id';
    EXECUTE format(
      'UPDATE feed SET json = stored.json
       FROM (SELECT space_id, id, ''{'' || concat_ws('','', %s) || ''}'' AS json FROM %I) stored
       WHERE (feed.space_id, feed.id, feed.entity) = (stored.space_id, stored.id, %L)',
      fields, table_name, entity);
  END LOOP;
END $$;
