import {
  AliasNode,
  AndNode,
  ColumnNode,
  type ColumnUpdateNode,
  type CompiledQuery,
  type DeleteQueryNode,
  FromNode,
  FunctionNode,
  IdentifierNode,
  type InsertQueryNode,
  type JoinNode,
  type OnConflictNode,
  type OperationNode,
  ParensNode,
  PostgresQueryCompiler,
  type QueryId,
  RawNode,
  ReferenceNode,
  ReturningNode,
  type RootOperationNode,
  SelectionNode,
  TableNode,
  type UpdateQueryNode,
  UsingNode,
  WhereNode,
} from 'kysely';
import { SCOPE_CHECK_COLUMN } from '../db/execute-statement.ts';
import { SCHEMA_NAME } from '../db/tables.ts';
import type { Actor } from './actor.ts';
import type { Operation } from './policy.ts';
import { assertColumnsUpdatable, buildRowCondition } from './row-condition.ts';

const STATEMENT_KINDS = [
  'SelectQueryNode',
  'InsertQueryNode',
  'UpdateQueryNode',
  'DeleteQueryNode',
];

/** Distinguishes a common table expression from a table, so that it cannot shadow one. */
const CTE_PREFIX = 'cte_';

/** Matches the schema name, except in `null::sis.table`, which names a row type and reads nothing. */
const SCHEMA_NAME_PATTERN = new RegExp(`(?<!null::)\\b${SCHEMA_NAME}\\b`, 'i');

const READ_ROW_ALIAS = 'scoped_row';

interface TableReference {
  name: string;
  alias: string;
}

/**
 * Applies the actor's policies while it writes a query's SQL:
 *
 * - A table that is read becomes a filtered subquery of the same name, so outer joins stay outer.
 * - UPDATE and DELETE get the policy in WHERE.
 * - New rows are checked in RETURNING, and the old row of an upsert in DO UPDATE ... WHERE.
 *
 * Nothing else qualifies table names, so a table in a position that is not handled here fails with
 * "relation does not exist".
 */
export class ScopedQueryCompiler extends PostgresQueryCompiler {
  readonly #actor: Actor;
  /** Nodes built by this class, which may name the schema. */
  readonly #trustedNodes = new WeakSet<OperationNode>();

  constructor(actor: Actor) {
    super();
    this.#actor = actor;
  }

  override compileQuery(node: RootOperationNode, queryId: QueryId): CompiledQuery {
    if (!STATEMENT_KINDS.includes(node.kind)) {
      throw new Error(`A scoped handle cannot run a statement of kind ${node.kind}`);
    }
    return super.compileQuery(node, queryId);
  }

  protected override visitFrom(node: FromNode): void {
    super.visitFrom(FromNode.create(node.froms.map((source) => this.#scopeSource(source))));
  }

  protected override visitJoin(node: JoinNode): void {
    super.visitJoin({ ...node, table: this.#scopeSource(node.table) });
  }

  protected override visitUsing(node: UsingNode): void {
    super.visitUsing(UsingNode.create(node.tables.map((source) => this.#scopeSource(source))));
  }

  protected override visitInsertQuery(node: InsertQueryNode): void {
    const table = getWriteTarget(node.into);
    const isUpsert = node.onConflict?.updates !== undefined;
    super.visitInsertQuery({
      ...node,
      into: this.#trust(TableNode.createWithSchema(SCHEMA_NAME, table.name)),
      onConflict: node.onConflict && this.#scopeUpsert(node.onConflict, table),
      returning: this.#checkNewRow(
        node.returning,
        table,
        isUpsert ? ['insert', 'update'] : ['insert'],
      ),
    });
  }

  protected override visitUpdateQuery(node: UpdateQueryNode): void {
    const table = getWriteTarget(node.table);
    assertColumnsUpdatable(this.#actor, table.name, (node.updates ?? []).map(getColumnName));
    super.visitUpdateQuery({
      ...node,
      table: this.#qualifyTable(table),
      where: addCondition(node.where, this.#buildCondition('update', table)),
      returning: this.#checkNewRow(node.returning, table, ['update']),
    });
  }

  protected override visitDeleteQuery(node: DeleteQueryNode): void {
    const table = getWriteTarget(node.from.froms[0]);
    super.visitDeleteQuery({
      ...node,
      from: FromNode.create([this.#qualifyTable(table)]),
      where: addCondition(node.where, this.#buildCondition('delete', table)),
    });
  }

  protected override visitRaw(node: RawNode): void {
    if (node.sqlFragments.some((fragment) => SCHEMA_NAME_PATTERN.test(fragment))) {
      this.#assertTrusted();
    }
    super.visitRaw(node);
  }

  protected override visitIdentifier(node: IdentifierNode): void {
    if (node.name === SCHEMA_NAME) {
      this.#assertTrusted();
    }
    super.visitIdentifier(node);
  }

  #trust<Node extends OperationNode>(node: Node): Node {
    this.#trustedNodes.add(node);
    return node;
  }

  #assertTrusted(): void {
    if (!this.nodeStack.some((ancestor) => this.#trustedNodes.has(ancestor))) {
      throw new Error(`A scoped query cannot name the schema "${SCHEMA_NAME}"`);
    }
  }

  #buildCondition(operation: Operation, { name, alias }: TableReference): OperationNode {
    return this.#trust(buildRowCondition(this.#actor, operation, name, alias));
  }

  #qualifyTable({ name, alias }: TableReference): OperationNode {
    const table = TableNode.createWithSchema(SCHEMA_NAME, name);
    return this.#trust(AliasNode.create(table, IdentifierNode.create(alias)));
  }

  #scopeSource(source: OperationNode): OperationNode {
    const table = this.#trustedNodes.has(source) ? undefined : parseTableReference(source);
    if (!table || table.name.startsWith(CTE_PREFIX)) {
      return source;
    }
    const row = { name: table.name, alias: READ_ROW_ALIAS };
    const subquery = RawNode.create(
      ['(select * from ', ' where ', ')'],
      [this.#qualifyTable(row), this.#buildCondition('select', row)],
    );
    return AliasNode.create(subquery, IdentifierNode.create(table.alias));
  }

  #scopeUpsert(node: OnConflictNode, table: TableReference): OnConflictNode {
    if (!node.updates) {
      return node;
    }
    assertColumnsUpdatable(this.#actor, table.name, node.updates.map(getColumnName));
    const oldRowCheck = createAssertion(this.#buildCondition('update', table));
    return { ...node, updateWhere: addCondition(node.updateWhere, oldRowCheck) };
  }

  #checkNewRow(
    returning: ReturningNode | undefined,
    table: TableReference,
    operations: Operation[],
  ): ReturningNode {
    const condition = operations
      .map((operation) => this.#buildCondition(operation, table))
      .reduce((left, right) => AndNode.create(left, right));
    const check = AliasNode.create(
      createAssertion(condition),
      IdentifierNode.create(SCOPE_CHECK_COLUMN),
    );
    return ReturningNode.create([...(returning?.selections ?? []), SelectionNode.create(check)]);
  }
}

function parseTableReference(node: OperationNode): TableReference | undefined {
  if (AliasNode.is(node) && IdentifierNode.is(node.alias)) {
    const table = parseTableReference(node.node);
    return table && { name: table.name, alias: node.alias.name };
  }
  if (!TableNode.is(node)) {
    return undefined;
  }
  const { schema, identifier } = node.table;
  if (schema) {
    throw new Error(`A scoped query cannot name the schema "${schema.name}"`);
  }
  return { name: identifier.name, alias: identifier.name };
}

function getWriteTarget(node: OperationNode | undefined): TableReference {
  const table = node && parseTableReference(node);
  if (!table) {
    throw new Error(`The target of a scoped write must be one table, received ${node?.kind}`);
  }
  return table;
}

function getColumnName(update: ColumnUpdateNode): string {
  const node = ReferenceNode.is(update.column) ? update.column.column : update.column;
  if (!ColumnNode.is(node)) {
    throw new Error(`A scoped update must set plain columns, received ${node.kind}`);
  }
  return node.column.name;
}

function addCondition(where: WhereNode | undefined, condition: OperationNode): WhereNode {
  return WhereNode.create(
    where ? AndNode.create(condition, ParensNode.create(where.where)) : condition,
  );
}

function createAssertion(condition: OperationNode): OperationNode {
  return FunctionNode.create(`${SCHEMA_NAME}.assert_in_scope`, [condition]);
}
