type TotalsTable = {
  name: string;
  sourceTable: string;
  keyColumns: string[];
  /** For each column, the SQL expression to sum, in which `source` is a row of `sourceTable`. */
  sums: Record<string, string>;
};

/**
 * SQL for a table of grouped sums that triggers keep current, so that reading a total does not
 * scan the source table. Released migrations contain its output, which must therefore not change.
 */
export function buildTotalsTableSql({ name, sourceTable, keyColumns, sums }: TotalsTable): string {
  const sumColumns = Object.keys(sums);
  const columnDefinitions = [
    ...keyColumns.map((column) => `${column} TEXT NOT NULL`),
    ...sumColumns.map((column) => `${column} INTEGER NOT NULL`),
  ];

  function buildUpsert(row: string, sign: 1 | -1, fromClause = ''): string {
    const values = [
      ...keyColumns.map((column) => `${row}.${column}`),
      ...Object.values(sums).map((sum) => `${sign} * (${sum.replaceAll('source.', `${row}.`)})`),
    ];
    const additions = sumColumns.map((column) => `${column} = ${column} + excluded.${column}`);
    return `INSERT INTO ${name} SELECT ${values.join(', ')} ${fromClause} WHERE true
      ON CONFLICT DO UPDATE SET ${additions.join(', ')};`;
  }

  return `
    CREATE TABLE ${name} (${columnDefinitions.join(', ')}, PRIMARY KEY (${keyColumns.join(', ')}))
      WITHOUT ROWID;
    ${buildUpsert(sourceTable, 1, `FROM ${sourceTable}`)}
    CREATE TRIGGER ${name}OnInsert AFTER INSERT ON ${sourceTable}
      BEGIN ${buildUpsert('new', 1)} END;
    CREATE TRIGGER ${name}OnUpdate AFTER UPDATE ON ${sourceTable}
      BEGIN ${buildUpsert('old', -1)} ${buildUpsert('new', 1)} END;
    CREATE TRIGGER ${name}OnDelete AFTER DELETE ON ${sourceTable}
      BEGIN ${buildUpsert('old', -1)} END;`;
}
