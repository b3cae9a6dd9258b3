export const SETTINGS = `
Settings, from the environment:
  PORT              port to listen on (3000)
  HOST              address to listen on (127.0.0.1)
  DATA_DIR          folder of the database, backups and model (your user's data folder)
  PUBLIC_URL        address at which customers and staff reach this server
  SMTP_URL          mail server, such as smtps://user:password@mail.example.org
  MAIL_FROM         sender address of all mail
  SIGNUP            "open" lets anyone sign up, "invite" only the first owner and
                    invited people (open on loopback with no PUBLIC_URL)
  FINTS_PRODUCT_ID  your registered FinTS product ID, to connect bank accounts
  ERIC_LIBRARY      the tax authority's ERiC library, to submit returns
  ERIC_VENDOR_ID    your five-digit Hersteller-ID; needed with ERIC_LIBRARY
  ERIC_NOTICE_FILE  the tax authority's privacy notice; needed with ERIC_LIBRARY
  ERIC_PLUGINS      where ERiC looks for its plugins (the library's folder)
  HF_ENDPOINT       mirror of Hugging Face for install-model`;
