import { defineStrings } from '../defineStrings';

export const rules = defineStrings({
  en: {
    required: 'Fill this in.',
    tooLong: 'Use at most %{count} characters.',
    oneLine: 'Keep this on one line.',
    noSpaces: 'This cannot hold spaces or a colon.',
    host: 'Enter a host name such as example.com, or an IP address.',
    hostOnly: 'Enter the host alone, without https://, a port or a path.',
    domain: 'Enter a domain such as example.com.',
    email: 'Enter an address such as name@example.com.',
    between: 'Enter a whole number from %{min} to %{max}.',
    passwordLength: 'Use at least %{count} characters.',
    quota: 'Enter a whole number of MB above 0, or choose Unlimited.',
    labelTaken: 'Another server already has this name.',
  },
  es: {
    required: 'Rellena este campo.',
    tooLong: 'Usa como máximo %{count} caracteres.',
    oneLine: 'Escríbelo en una sola línea.',
    noSpaces: 'No puede llevar espacios ni dos puntos.',
    host: 'Escribe un nombre de host como example.com o una dirección IP.',
    hostOnly: 'Escribe solo el host, sin https://, puerto ni ruta.',
    domain: 'Escribe un dominio como example.com.',
    email: 'Escribe una dirección como nombre@example.com.',
    between: 'Escribe un número entero entre %{min} y %{max}.',
    passwordLength: 'Usa al menos %{count} caracteres.',
    quota: 'Escribe un número entero de MB mayor que 0 o elige Sin límite.',
    labelTaken: 'Ya hay otro servidor con este nombre.',
  },
});
