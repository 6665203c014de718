# This file also configures dev/server.
version: '2'

run:
  allow-parallel-runners: true
  relative-path-mode: wd

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - gocritic
    - lll
    - misspell
    - modernize
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
  settings:
    lll:
      line-length: 120
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.Save$
          msg: Save ignores Where when it falls back to an upsert; use Create or Updates with named columns
        - pattern: ^gorm\.DB\.(First|Last)$
          msg: First and Last run a text argument as SQL; use Where("id = ?", id).Take
        - pattern: ^gorm\.DB\.Debug$
          msg: Debug logs the values of a query
        - pattern: ^gorm\.DeletedAt$
          msg: a change feed must read deleted rows; use an IsDeleted column
    depguard:
      rules:
        production:
          files: ['!$test', '!**/dev/server/**', '!**/internal/test*/**', '!**/internal/*test/**']
          deny:
            - pkg: pentad/server/internal/servertest
              desc: only tests import test support
            - pkg: pentad/server/internal/test
              desc: only tests import test support
        transports:
          files: ['**/internal/{httpapi,jobs,realtime}/**', '!$test']
          deny:
            - pkg: pentad/server/internal/app$
              desc: app wires the transports
        rules:
          files:
            [
              '**/internal/{account,catalog,catalogimport,files,records,staffimport,support}/**',
              '!$test',
            ]
          deny:
            - pkg: github.com/labstack/echo
              desc: rules know no transport
            - pkg: pentad/server/api
              desc: rules know no transport
            - pkg: pentad/server/internal/app$
              desc: app wires the rules
            - pkg: pentad/server/internal/httpapi
              desc: rules know no transport
            - pkg: pentad/server/internal/jobs
              desc: rules know no transport
            - pkg: pentad/server/internal/realtime
              desc: rules know no transport
        leaves:
          list-mode: lax
          files:
            - '**/internal/{apperror,changefeed,config,database,events,idempotency,importfield,mail,model,spreadsheet,updatemask}/**'
            - '!$test'
          allow:
            - pentad/server/internal/apperror
            - pentad/server/internal/config
            - pentad/server/internal/model
            - pentad/server/internal/spreadsheet
            - pentad/server/migrations
          deny:
            - pkg: pentad/server/
              desc: a leaf package imports only other leaf packages

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [pentad/]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
