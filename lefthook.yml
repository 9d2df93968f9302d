# Turn these on in a clone with `pnpm hooks`.
pre-commit:
  piped: true
  jobs:
    - name: format
      glob: "*.{ts,tsx,js,mjs,json,md,yml,yaml}"
      run: pnpm exec oxfmt --no-error-on-unmatched-pattern {staged_files}
      stage_fixed: true
    - name: lint
      glob: "*.{ts,tsx,js,mjs}"
      run: pnpm exec oxlint {staged_files}

pre-push:
  jobs:
    - name: types
      run: pnpm typecheck
