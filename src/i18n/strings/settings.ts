import { defineStrings } from '../defineStrings';

// Each language goes by its own name, so that it can be found from any other.
const languages = { english: 'English', spanish: 'Español' };

export const settings = defineStrings({
  en: {
    ...languages,
    theme: 'Theme',
    language: 'Language',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
    about: 'About',
    feedbackDetail: 'Ask for a feature, or report a problem',
    version: 'Version %{version}',
    privacy: {
      title: 'Privacy',
      heading: 'What leaves this phone',
      logins: 'Your logins and files go straight to your own servers, and nowhere else.',
      feedback: 'Feedback goes to us only when you send it.',
      nothingElse: 'There is no tracking and no advertising.',
    },
    lock: {
      title: 'App lock',
      detail: 'Opens with your face, fingerprint or phone code, and hides in the task switcher.',
      needsCode: 'The app lock needs a phone with a screen lock. Set one up first.',
      prompt: 'Confirm that it is you',
      locked: 'Hostkeel is locked',
      how: 'Use your face, fingerprint or phone code.',
      unlock: 'Unlock',
      codeRemoved:
        'This phone no longer has a screen lock. Set one up again, or go on without the app lock.',
      turnOff: 'Turn off the app lock',
    },
  },
  es: {
    ...languages,
    theme: 'Tema',
    language: 'Idioma',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
    about: 'Acerca de',
    feedbackDetail: 'Pide una función o avisa de un problema',
    version: 'Versión %{version}',
    privacy: {
      title: 'Privacidad',
      heading: 'Qué sale de este teléfono',
      logins: 'Tus credenciales y archivos van directos a tus servidores, y a ningún otro sitio.',
      feedback: 'Las sugerencias solo nos llegan cuando las envías.',
      nothingElse: 'No hay rastreo ni publicidad.',
    },
    lock: {
      title: 'Bloqueo de la app',
      detail: 'Se abre con tu cara, huella o código, y se oculta en las apps recientes.',
      needsCode: 'Hace falta un teléfono con bloqueo de pantalla. Configúralo primero.',
      prompt: 'Confirma que eres tú',
      locked: 'Hostkeel está bloqueado',
      how: 'Usa tu cara, tu huella o el código del teléfono.',
      unlock: 'Desbloquear',
      codeRemoved:
        'Este teléfono ya no tiene bloqueo de pantalla. Vuelve a configurarlo o sigue sin el bloqueo de la app.',
      turnOff: 'Desactivar el bloqueo',
    },
  },
});
