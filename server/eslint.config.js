import importPlugin from 'eslint-plugin-import-x';
import neostandard from 'neostandard';

export default [
  ...neostandard({noStyle: true, noJsx: true}),
  {
    plugins: {import: importPlugin},
    rules: {
      curly: 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {target: './src', from: ['./dev', './test', './benchmarks']},
            {target: './src/optimizer', from: './src', except: ['./optimizer']},
            {
              target: './src/modules/**/!(*endpoints).js',
              from: './src/modules/**/*endpoints.js',
            },
            {
              target: './src/modules/**/*repository.js',
              from: './src/modules/**/!(*repository|schemas).js',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/modules/**'],
    ignores: ['src/modules/**/*repository.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {name: 'sql-template-tag', message: 'SQL belongs in a repository.'},
      ],
    },
  },
];
