import { defineStrings } from '../defineStrings';

export const ftpAccounts = defineStrings({
  en: {
    one: 'FTP account',
    new: 'New FTP account',
    create: 'Create FTP account',
    delete: 'Delete FTP account',
    search: 'Search %{count} accounts',
    empty: {
      title: 'No extra FTP accounts yet',
      message: 'An FTP account lets someone work in one folder, with a password of their own.',
    },
    off: {
      title: 'FTP is switched off',
      message: 'No FTP account can sign in until your provider switches it on.',
    },
    kinds: { main: 'Main', logaccess: 'Logs', anonymous: 'Anonymous', other: 'System' },
    builtIn: 'This login comes with your hosting account, so it cannot be changed or deleted here.',
    user: 'Username',
    userInvalid: 'Use letters, digits, dots, hyphens and underscores.',
    userHasDomain: 'Enter the part before the @, and choose the domain below.',
    folder: 'Folder',
    folderHint: 'The account sees only this folder. It is created if missing.',
    homeFolder: 'Home folder',
    wholeHome: 'This account could read and change all your sites and mail.',
    openFolder: 'Open folder',
    settings: {
      title: 'Connection settings',
      server: 'Server',
      port: 'Port',
      encryption: 'Encryption',
      explicitTls: 'Explicit FTP over TLS',
    },
    passwordReminder:
      'Update every program that uses this login. One that keeps trying the old password can get its address banned.',
    deleteMessage: 'This login stops working. Its folder and files stay.',
  },
  es: {
    one: 'Cuenta FTP',
    new: 'Nueva cuenta FTP',
    create: 'Crear cuenta FTP',
    delete: 'Eliminar cuenta FTP',
    search: 'Buscar en %{count} cuentas',
    empty: {
      title: 'Aún no hay cuentas FTP adicionales',
      message: 'Una cuenta FTP permite a alguien trabajar en una carpeta con su propia contraseña.',
    },
    off: {
      title: 'El FTP está desactivado',
      message: 'Ninguna cuenta FTP podrá entrar hasta que tu proveedor lo active.',
    },
    kinds: { main: 'Principal', logaccess: 'Registros', anonymous: 'Anónima', other: 'Sistema' },
    builtIn:
      'Este acceso viene con tu cuenta de alojamiento, así que no se puede cambiar ni eliminar aquí.',
    user: 'Usuario',
    userInvalid: 'Usa letras, dígitos, puntos, guiones y guiones bajos.',
    userHasDomain: 'Escribe la parte anterior a la @ y elige el dominio abajo.',
    folder: 'Carpeta',
    folderHint: 'La cuenta solo ve esta carpeta. Si no existe, se crea.',
    homeFolder: 'Carpeta de inicio',
    wholeHome: 'Esta cuenta podría leer y cambiar todos tus sitios y tu correo.',
    openFolder: 'Abrir carpeta',
    settings: {
      title: 'Datos de conexión',
      server: 'Servidor',
      port: 'Puerto',
      encryption: 'Cifrado',
      explicitTls: 'FTP explícito sobre TLS',
    },
    passwordReminder:
      'Actualiza todos los programas que usan este acceso. Si alguno insiste con la contraseña anterior, pueden bloquear su dirección.',
    deleteMessage: 'Este acceso deja de funcionar. Su carpeta y sus archivos se conservan.',
  },
});
