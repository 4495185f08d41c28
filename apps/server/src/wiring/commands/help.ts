export const HELP = `Usage: mortgage-review [COMMAND]

With no command it serves the API and the web app.

  demo           Serve sample data from a database that is thrown away
  rates FILE...  Print the market rates that it reads from CSV or JSON-stat
  backup FILE    Copy the database to a new file, also while the server runs
  restore FILE   Copy a backup into a new database, SQLite or PostgreSQL
  replace-key    For a lost key: give up waiting mail and all bank consents
  --help, --version

Settings, as environment variables:

  PORT, HOST         Where to listen (3000 and 127.0.0.1)
  DATA_DIR           The folder for the SQLite file and the generated key
  DATABASE_URL       Use PostgreSQL
  SECRET_KEY         Replaces the generated key; required with DATABASE_URL
  PUBLIC_URL         The https address that users open; ends the local mode
  TLS_CERT, TLS_KEY  PEM files, for TLS here
  TRUST_PROXY        The address of a proxy that provides TLS
  SMTP_URL           The mail server; without it, sign-in codes are printed
  MAIL_FROM          The sender of all mail
  TEAM_EMAIL         Where feedback and switch requests go
  OPERATOR_CONTACT   Who runs this server, for the privacy text
  BANKS_FILE         JSON with the address of each bank that can be connected
  RATES_FILE         Files laid over the shipped market rates, split by commas`;
