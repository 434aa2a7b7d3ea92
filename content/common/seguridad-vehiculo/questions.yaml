- id: equipamiento-003
  section: Resumen
  text: Su pasajero, mayor de edad, viaja en la motocicleta sin casco. ¿Quién es el responsable de la infracción?
  options:
    - wrong: El pasajero, por ser mayor de edad.
    - wrong: El titular de la motocicleta.
    - right: Usted, como conductor.
  explanation: >-
    Aunque lo normal es que responda quien comete la infracción, la ley hace una excepción con el casco:
    si el pasajero no lo lleva, responde el conductor. Da igual la edad del pasajero o de quién sea la
    moto.
  sources: [LSV art. 82.a]
