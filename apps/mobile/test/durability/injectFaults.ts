import type { FileSystem, SqlDriver, SqlExecutor } from '../../src/services/types';

/** `error` fails one operation, like a full disk. `crash` also fails all later ones, like a kill. */
export type FaultMode = 'error' | 'crash';

interface Storage {
  sqlDriver: SqlDriver;
  fileSystem: FileSystem;
}

interface FaultyStorage extends Storage {
  /** Schedules a fault for the operation at `operationIndex`, counted from now. */
  scheduleFault(operationIndex: number, mode: FaultMode): void;
  hasFaultOccurred(): boolean;
}

function wrapSqlDriver(driver: SqlDriver, throwIfFaulty: () => void): SqlDriver {
  const wrapExecutor = (executor: SqlExecutor): SqlExecutor => ({
    async execute(sql, parameters) {
      throwIfFaulty();
      return executor.execute(sql, parameters);
    },
  });
  return {
    async openConnection() {
      const connection = await driver.openConnection();
      return {
        ...wrapExecutor(connection),
        runTransaction: operation =>
          connection.runTransaction(async transaction => {
            // The two calls stand for BEGIN and COMMIT.
            throwIfFaulty();
            const result = await operation(wrapExecutor(transaction));
            throwIfFaulty();
            return result;
          }),
      };
    },
  };
}

function wrapFileSystem(fileSystem: FileSystem, throwIfFaulty: () => void): FileSystem {
  /** A failed write leaves partial content at the path that `getWrittenPath` returns. */
  function wrapMethod<Parameters extends unknown[], Result>(
    method: (...parameters: Parameters) => Promise<Result>,
    getWrittenPath?: (parameters: Parameters) => string,
  ): typeof method {
    return async (...parameters) => {
      try {
        throwIfFaulty();
      } catch (error) {
        if (getWrittenPath) {
          await fileSystem.appendBase64(getWrittenPath(parameters), btoa('partial'));
        }
        throw error;
      }
      return method(...parameters);
    };
  }
  return {
    documentsDirectory: fileSystem.documentsDirectory,
    cacheDirectory: fileSystem.cacheDirectory,
    hasFile: wrapMethod(fileSystem.hasFile),
    getFileSize: wrapMethod(fileSystem.getFileSize),
    listFileNames: wrapMethod(fileSystem.listFileNames),
    createDirectory: wrapMethod(fileSystem.createDirectory),
    removePath: wrapMethod(fileSystem.removePath),
    readBase64: wrapMethod(fileSystem.readBase64),
    copyFile: wrapMethod(fileSystem.copyFile, ([, destinationPath]) => destinationPath),
    writeBase64: wrapMethod(fileSystem.writeBase64, ([path]) => path),
    appendBase64: wrapMethod(fileSystem.appendBase64, ([path]) => path),
  };
}

/** Wraps every SQL statement and file operation of `storage` so that any one can be made to fail. */
export function injectFaults(storage: Storage): FaultyStorage {
  let remainingCount = Infinity;
  let faultMode: FaultMode = 'error';

  function throwIfFaulty(): void {
    remainingCount--;
    if (remainingCount === -1 || (remainingCount < 0 && faultMode === 'crash')) {
      throw new Error('Injected fault');
    }
  }

  return {
    sqlDriver: wrapSqlDriver(storage.sqlDriver, throwIfFaulty),
    fileSystem: wrapFileSystem(storage.fileSystem, throwIfFaulty),
    scheduleFault(operationIndex, mode) {
      remainingCount = operationIndex;
      faultMode = mode;
    },
    hasFaultOccurred: () => remainingCount < 0,
  };
}
