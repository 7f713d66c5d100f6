import { appSchema, Model, tableSchema, type ColumnSchema } from '@nozbe/watermelondb';

import { FORMAT_VERSION } from '@/core/project/version';

export const DATABASE_NAME = 'plumbcalc.db';

const data: ColumnSchema = { name: 'data', type: 'string' };
/** Set while a record is in the bin. */
const deletedAt: ColumnSchema = { name: 'deleted_at', type: 'string', isOptional: true };

/** Columns hold what is searched or joined on; `data` holds the record as JSON, in the shape of the files. */
export const schema = appSchema({
  version: FORMAT_VERSION,
  tables: [
    tableSchema({ name: 'projects', columns: [data, deletedAt] }),
    tableSchema({
      name: 'project_pages',
      columns: [
        { name: 'project_id', type: 'string', isIndexed: true },
        { name: 'list', type: 'string' },
        { name: 'position', type: 'number' },
        data,
      ],
    }),
    tableSchema({ name: 'products', columns: [data, deletedAt] }),
    tableSchema({
      name: 'quotes',
      columns: [{ name: 'product_id', type: 'string', isIndexed: true }, data, deletedAt],
    }),
    tableSchema({ name: 'preferences', columns: [data] }),
    tableSchema({ name: 'copies', columns: [data] }),
  ],
});

/** The tables that hold the user's work. */
export const DATA_TABLES = ['projects', 'project_pages', 'products', 'quotes', 'preferences'] as const;
export type Table = (typeof DATA_TABLES)[number] | 'copies';

class ProjectModel extends Model {
  static override table = 'projects';
  static override associations = { project_pages: { type: 'has_many', foreignKey: 'project_id' } } as const;
}

class ProjectPageModel extends Model {
  static override table = 'project_pages';
  static override associations = { projects: { type: 'belongs_to', key: 'project_id' } } as const;
}

class ProductModel extends Model {
  static override table = 'products';
  static override associations = { quotes: { type: 'has_many', foreignKey: 'product_id' } } as const;
}

class QuoteModel extends Model {
  static override table = 'quotes';
  static override associations = { products: { type: 'belongs_to', key: 'product_id' } } as const;
}

class PreferenceModel extends Model {
  static override table = 'preferences';
}

class CopyModel extends Model {
  static override table = 'copies';
}

export const modelClasses = [ProjectModel, ProjectPageModel, ProductModel, QuoteModel, PreferenceModel, CopyModel];
