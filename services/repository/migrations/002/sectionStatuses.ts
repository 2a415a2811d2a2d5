import type {Queryable} from '../../sql';

/** Version 1 kept `cleaning` when a section lost its last item. */
export async function resetEmptySections(database: Queryable) {
  await database.execute(
    `UPDATE sections SET status = 'not_started'
     WHERE status = 'cleaning'
       AND id NOT IN (SELECT sectionId FROM bags)
       AND id NOT IN (SELECT sectionId FROM hazards)`,
  );
}
