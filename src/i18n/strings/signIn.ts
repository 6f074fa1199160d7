import { defineStrings } from '../defineStrings';

export const signIn = defineStrings({
  en: {
    title: 'Sign in',
    token: 'API token',
    ftpPassword: 'FTP password',
    ftpPasswordHint: 'Optional. Without it, files go through the panel.',
    blankUsesSaved: 'Leave it blank to use the saved one.',
    savedWasRefused: 'The saved login did not work last time, so it was not sent again.',
    lockout: {
      title: 'Careful: more tries can lock you out',
      message:
        'Many hosts block your address after five wrong passwords, and then refuse the right one too. Check it, or reset it with your provider.',
    },
    addCode: 'Enter a two-factor code',
    code: 'Two-factor code',
    codeHint: 'The six digits in your authenticator app.',
    codeInvalid: 'Enter the six digits of the code.',
  },
  es: {
    title: 'Iniciar sesión',
    token: 'Token de API',
    ftpPassword: 'Contraseña de FTP',
    ftpPasswordHint: 'Opcional. Sin ella, los archivos pasan por el panel.',
    blankUsesSaved: 'Déjalo en blanco para usar lo guardado.',
    savedWasRefused:
      'Las credenciales guardadas no funcionaron la última vez, así que no se han reenviado.',
    lockout: {
      title: 'Cuidado: más intentos pueden bloquearte',
      message:
        'Muchos proveedores bloquean tu dirección tras cinco contraseñas erróneas y luego rechazan también la correcta. Compruébala o restablécela con tu proveedor.',
    },
    addCode: 'Introducir un código de dos pasos',
    code: 'Código de dos pasos',
    codeHint: 'Los seis dígitos de tu app de autenticación.',
    codeInvalid: 'Escribe los seis dígitos del código.',
  },
});
