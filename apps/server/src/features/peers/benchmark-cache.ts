import type { Db } from '../../base/database/tables';
import { Benchmarks } from './benchmarks';

declare module '../../base/services' {
  interface Services {
    benchmarks: BenchmarkCache;
  }
}

/** Keeps the latest build in memory. Any server may have made a newer one, so each use checks its id. */
export class BenchmarkCache {
  private cached = new Benchmarks(undefined, []);

  async latest(db: Db): Promise<Benchmarks> {
    const row = await db.selectFrom('benchmarks').select('build').executeTakeFirst();
    return this.ofBuild(db, row?.build ?? null);
  }

  /** For a caller that has just read the latest build's id. */
  async ofBuild(db: Db, build: string | null): Promise<Benchmarks> {
    if (this.cached.build === build) return this.cached;
    // If a rebuild lands between these two, the older id is kept, and the next use reads both again.
    const row = await db.selectFrom('benchmarks').selectAll().executeTakeFirst();
    const members = await db.selectFrom('benchmark_members').selectAll().execute();
    return (this.cached = new Benchmarks(row, members));
  }
}
