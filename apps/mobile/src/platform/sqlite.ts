import { type OpenSqlite, openExpoSqlite } from './sqlite-driver.ts';

export const openSqlite: OpenSqlite = openExpoSqlite;
