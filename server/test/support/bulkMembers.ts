/** Inserts `memberCount` active members with one statement, and returns their ids. */
export const insertMembers = async (server, gym, memberCount) => {
  const {rows} = await server.context.database.pool.query(
    `WITH created AS (
      INSERT INTO members (id, gym_id, home_branch_id, email, office_name)
      SELECT gen_random_uuid(), $1, $2, 'bulk' || n || '@example.com', 'Sam Kelly'
      FROM generate_series(1, $3) AS n
      RETURNING id
    )
    INSERT INTO memberships (id, gym_id, member_id, plan_name, branch_ids, start_date,
      office_end_date, office_auto_renew, freeze_days_allowed)
    SELECT gen_random_uuid(), $1, id, 'All-Access', ARRAY[$2::uuid], '2026-01-01', '2027-12-31', false, 0
    FROM created
    RETURNING member_id`,
    [gym.id, gym.branchId, memberCount],
  );
  return rows.map(row => row.member_id);
};
