const NON_PRODUCTION_DIRECTORIES = ['dev', 'test'];

/** Returns the project's own modules, among modulePaths, that are in a dev/ or test/ directory. */
export function findNonProductionModules(modulePaths: string[]): string[] {
  return modulePaths.filter((modulePath) => {
    const directories = modulePath.split(/[\\/]/).slice(0, -1);
    if (directories.includes('node_modules')) return false;
    return directories.some((directory) => NON_PRODUCTION_DIRECTORIES.includes(directory));
  });
}
