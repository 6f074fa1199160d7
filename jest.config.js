const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

const esModules = [
  '@noble',
  '@peculiar',
  'asn1js',
  'set-cookie-parser',
  'p-limit',
  'yocto-queue',
  'entities',
  'react-native-tcp-socket',
];

const swcOptions = { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } };

const createNodeProject = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  roots: [`<rootDir>/test/${name}`],
  moduleNameMapper,
  transform: { '\\.[mc]?[jt]sx?$': ['@swc/jest', swcOptions] },
  transformIgnorePatterns: [`/node_modules/(?!(${esModules.join('|')})/)`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [createNodeProject('unit'), createNodeProject('integration')],
};
