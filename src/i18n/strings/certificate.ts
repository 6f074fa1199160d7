import { defineStrings } from '../defineStrings';

export const certificate = defineStrings({
  en: {
    review: 'Review certificate',
    endpoint: '%{host}, port %{port}',
    unknownTitle: 'Unverified certificate',
    unknownMessage:
      'This certificate is self-signed, expired or for another name. Trust it only if the fingerprint matches the one from your provider. Your login has not been sent.',
    changedTitle: 'The certificate has changed',
    changedMessage:
      'Your provider may have replaced it, or someone may be posing as your server. Ask your provider before you trust it. Your login has not been sent.',
    now: 'New certificate',
    before: 'Previous certificate',
    issuedTo: 'Issued to',
    issuer: 'Issued by',
    expires: 'Expires',
    expired: 'Expired',
    fingerprint: 'SHA-256 fingerprint',
    trust: 'Trust this certificate',
    trusted: 'Trusted certificates',
    forget: 'Forget this certificate',
    forgotten: 'Certificate forgotten',
  },
  es: {
    review: 'Revisar certificado',
    endpoint: '%{host}, puerto %{port}',
    unknownTitle: 'Certificado sin verificar',
    unknownMessage:
      'Este certificado es autofirmado, ha caducado o es para otro nombre. Confía en él solo si la huella coincide con la de tu proveedor. Tus credenciales no se han enviado.',
    changedTitle: 'El certificado ha cambiado',
    changedMessage:
      'Puede que tu proveedor lo haya cambiado o que alguien se haga pasar por tu servidor. Pregunta a tu proveedor antes de confiar. Tus credenciales no se han enviado.',
    now: 'Certificado nuevo',
    before: 'Certificado anterior',
    issuedTo: 'Emitido para',
    issuer: 'Emitido por',
    expires: 'Caduca',
    expired: 'Caducó',
    fingerprint: 'Huella SHA-256',
    trust: 'Confiar en este certificado',
    trusted: 'Certificados de confianza',
    forget: 'Olvidar este certificado',
    forgotten: 'Certificado olvidado',
  },
});
