import {ApiError} from './errors.js';

/** Throws unless `version`, which the client read, is still that of `record`. */
export function checkVersion(record, version) {
  if (version !== record.version) {
    throw new ApiError(
      409,
      'version_conflict',
      `version is ${version}, but the stored version is ${record.version}`,
      {version: record.version},
    );
  }
}
