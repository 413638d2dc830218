import pg from 'pg';

export const isConstraintViolation = (
  error: unknown,
  constraintName: string,
): boolean =>
  error instanceof pg.DatabaseError && error.constraint === constraintName;
