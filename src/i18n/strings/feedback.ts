import { defineStrings } from '../defineStrings';

export const feedback = defineStrings({
  en: {
    message: 'Message',
    prompt: 'What is missing, or what could be better?',
    replyEmail: 'Reply email',
    replyHint: 'Optional. Only if you would like an answer.',
    whatIsSent:
      'This goes to the makers of Hostkeel, with the app’s version, the kind of phone and the time. Nothing about your servers is added.',
    send: 'Send',
    sent: 'Thank you. Your feedback was sent.',
  },
  es: {
    message: 'Mensaje',
    prompt: '¿Qué falta o qué podría mejorar?',
    replyEmail: 'Correo de respuesta',
    replyHint: 'Opcional. Solo si quieres una respuesta.',
    whatIsSent:
      'Se envía a los creadores de Hostkeel, con la versión de la app, el tipo de teléfono y la hora. No se añade nada sobre tus servidores.',
    send: 'Enviar',
    sent: 'Gracias. Tu sugerencia se ha enviado.',
  },
});
