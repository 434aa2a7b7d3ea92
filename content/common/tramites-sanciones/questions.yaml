- id: documentacion-012
  section: Resumen
  text: Vende su motocicleta a otro particular. ¿Qué debe hacer usted, como vendedor, ante Tráfico?
  options:
    - right: Notificar la venta en diez días.
    - wrong: Notificar la venta en treinta días.
    - wrong: Nada, el trámite corresponde al comprador.
  explanation: >-
    Cada parte tiene su trámite: el vendedor notifica la venta en diez días y el comprador pide el nuevo
    permiso de circulación en treinta. Quien vende y no avisa sigue siendo considerado titular mientras
    la moto no se inscriba a nombre de otro.
  sources: [RGVeh art. 32.1, RGVeh art. 32.3]

- id: documentacion-019
  section: Resumen
  text: Hace una reforma de importancia en su motocicleta, que tiene la ITV en vigor. ¿Qué debe hacer?
  options:
    - wrong: Declarar la reforma en la próxima ITV periódica.
    - wrong: Llevar la factura del taller con la documentación.
    - right: Someterla a una inspección para legalizar la reforma.
  explanation: >-
    Una reforma de importancia cambia las características con las que se aprobó la moto, por lo que
    exige una inspección propia y queda anotada en la tarjeta ITV. No vale esperar a la inspección
    periódica, y la factura del taller no legaliza nada.
  sources: [RGVeh art. 7.2, ITV art. 5.2, ITV art. 6.7.b, LSV art. 67.2]

- id: documentacion-039
  section: Resumen
  text: Va a viajar con equipaje en una motocicleta prestada. ¿Quién debe comprobar que nada dificulta la lectura de la matrícula?
  options:
    - wrong: El titular de la motocicleta.
    - wrong: El tomador del seguro.
    - right: Usted, por ser el conductor.
  explanation: >-
    Todo conductor debe verificar que la matrícula se lee sin obstáculos, como barro, correas o bultos,
    aunque la moto no sea suya. No hacerlo es una infracción grave. El titular responde de otras cosas,
    como pasar la ITV.
  sources: [LSV art. 10.2, LSV art. 76.p]

- id: maniobras-028
  section: Resumen
  text: Adelantar con una motocicleta a un ciclista sin dejar la separación mínima obligatoria supone perder...
  options:
    - right: 6 puntos.
    - wrong: 4 puntos.
    - wrong: 3 puntos.
  explanation: >-
    Desde marzo de 2022, adelantar a ciclistas poniéndolos en peligro, entorpeciéndolos o sin dejar
    1,5 metros resta 6 puntos. No hace falta que haya contacto ni caída, y da igual que se conduzca
    una moto o un coche.
  sources: [LSV anexo II.12]
  reform: true

- id: permisos-039
  section: Resumen
  text: Le han notificado que su permiso ha perdido la vigencia por agotar todos los puntos. Si sigue conduciendo su motocicleta, comete...
  options:
    - wrong: una infracción grave, sancionada con multa.
    - right: un delito, aunque no cause un accidente.
    - wrong: un delito, pero solo si causa un accidente.
  explanation: >-
    Conducir con un permiso que ha perdido su vigencia por la pérdida total de los puntos es un delito, que
    puede castigarse con prisión. No se queda en una multa de tráfico, y no hace falta que haya un accidente
    ni otra infracción.
  sources: [CP art. 384]

- id: permisos-041
  section: Resumen
  text: Quien obtiene el A1 como primer permiso de conducción empieza con un saldo de...
  options:
    - wrong: doce puntos.
    - wrong: seis puntos.
    - right: ocho puntos.
  explanation: >-
    Con el primer permiso se reciben ocho puntos, sea de la clase que sea. Los doce no se tienen desde
    el principio: llegan tras dos años sin sanciones firmes que resten puntos.
  sources: [LSV art. 63.2.a, LSV art. 65.2]

- id: permisos-047
  section: Resumen
  text: Ha perdido parte de sus doce puntos por una infracción muy grave. ¿Cuánto tiempo sin nuevas sanciones debe pasar para recuperarlos?
  options:
    - wrong: Tres años.
    - wrong: Un año.
    - right: Dos años.
  explanation: >-
    Desde marzo de 2022 el plazo es siempre de dos años sin sanciones firmes que resten puntos, sea cual
    sea la gravedad de la infracción. Antes había que esperar tres si era muy grave.
  sources: [LSV art. 65.1]
  reform: true
