import { defineStrings } from '../defineStrings';

export const browser = defineStrings({
  en: {
    reload: 'Reload',
    openOutside: 'Open in your browser',
    noApp: 'No app opens this link, so it was copied',
    refused: 'The server did not accept the automatic sign-in. You can sign in on this page.',
    pinned: {
      title: 'This opens in your browser',
      message:
        'You trusted the certificate of %{host} yourself, and pages inside the app cannot use it. Your browser will warn about it, then ask you to sign in.',
    },
    failed: {
      title: 'The page did not load',
      message: '%{host} could not be reached, or has no valid certificate.',
    },
  },
  es: {
    reload: 'Recargar',
    openOutside: 'Abrir en tu navegador',
    noApp: 'Ninguna app abre este enlace, así que se copió',
    refused: 'El servidor no aceptó el acceso automático. Puedes iniciar sesión en esta página.',
    pinned: {
      title: 'Esto se abre en tu navegador',
      message:
        'Aceptaste a mano el certificado de %{host}, y las páginas de la app no pueden usarlo. Tu navegador mostrará un aviso y luego te pedirá iniciar sesión.',
    },
    failed: {
      title: 'La página no se cargó',
      message: 'No se pudo conectar con %{host}, o no tiene un certificado válido.',
    },
  },
});
