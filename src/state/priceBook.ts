import { observable, runInAction } from 'mobx';

import type { Project } from '@/core/project/project';
import { changedBook, EMPTY_BOOK, findProduct, type Book, type BookChange } from '@/core/purchasing/book';
import type { Product } from '@/core/purchasing/product';
import type { ExchangeRate } from '@/core/purchasing/terms';
import { followProduct, ratedAlike } from '@/core/purchasing/ties';
import { bookChanges, loadBook, projectsMentioning } from '@/storage/priceBook';
import type { Change } from '@/storage/storage';

import type { App } from './app';
import type { Preference } from './preferences';

/** The rates last typed. Compare uses them, and a project offers to take them over. */
export const EXCHANGE_RATES: Preference<ExchangeRate[]> = { key: 'exchangeRates', initial: [] };

/** The user's products and quotes. A change shows on screen only once it is on disk. */
export class PriceBook {
  private readonly state = observable.box<Book | 'loading' | 'failed'>('loading', { deep: false });
  private loading: Promise<unknown> | null = null;

  constructor(private readonly app: App) {}

  get status(): 'loading' | 'failed' | 'ready' {
    const state = this.state.get();
    return typeof state === 'string' ? state : 'ready';
  }

  /** Empty until `load` is done. */
  get book(): Book {
    const state = this.state.get();
    return typeof state === 'string' ? EMPTY_BOOK : state;
  }

  /** Reads the disk the first time, and again after a failure. */
  async load(): Promise<Book> {
    this.loading ??= loadBook(this.app.services.storage).then(
      (book) => this.show(book),
      (error: unknown) => {
        this.loading = null;
        this.show('failed');
        throw error;
      },
    );
    await this.loading;
    return this.book;
  }

  /** All or nothing, together with whatever else is given to write. */
  async change(change: BookChange, ...alongside: Change[]): Promise<void> {
    const { storage, now } = this.app.services;
    await this.load();
    await storage.write(...bookChanges(change, now()), ...alongside);
    this.show(changedBook(this.book, change));
  }

  /** A new capacity also reaches the projects whose lines are tied to the product. */
  async saveProduct(product: Product): Promise<void> {
    const previous = findProduct(await this.load(), product.id);
    const users = previous && !ratedAlike(previous, product) ? await this.projectsUsing(product.id) : [];
    await this.change({ products: [product] });
    for (const { id } of users) await this.app.projects.edit(id, followProduct(previous!, product));
  }

  async projectsUsing(productId: string): Promise<Project[]> {
    const { projects, services } = this.app;
    await services.saves.flush();
    const ids = (await projectsMentioning(services.storage, productId)).filter((id) => projects.has(id));
    const found = await Promise.all(ids.map((id) => projects.read(id)));
    return found.filter(({ purchasing }) => Object.values(purchasing.edits).some((e) => e.productId === productId));
  }

  private show(state: Book | 'failed'): void {
    runInAction(() => this.state.set(state));
  }
}
