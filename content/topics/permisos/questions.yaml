- id: permisos-035
  section: El conductor novel
  text: En una motocicleta de dos ruedas, ¿dónde debe colocarse esta señal?
  picture:
    name: doc-green-l-plate
    alt: Placa rectangular verde con una letra L blanca.
  options:
    - right: Detrás, en cualquier sitio visible.
    - wrong: Detrás, obligatoriamente en el lado izquierdo.
    - wrong: Delante y detrás, en sitios bien visibles.
  explanation: >-
    En las motocicletas es suficiente que la señal de conductor novel vaya en un sitio visible de la
    parte posterior. La obligación de ponerla a la izquierda es la regla de los turismos, y delante no
    se lleva.
  sources: [RGVeh anexo XI.V-13]
  frequent: true

- id: permisos-008
  section: El permiso A1
  text: El permiso de la clase A1 autoriza a conducir motocicletas cuya cilindrada y potencia no superen...
  options:
    - right: los 125 cm³ y los 11 kW.
    - wrong: los 125 cm³ y los 15 kW.
    - wrong: los 250 cm³ y los 11 kW.
  explanation: >-
    Las motocicletas del A1 no pueden pasar de 125 cm³ ni de 11 kW, y además deben respetar la relación
    potencia/peso. Los 15 kW son el límite de este permiso para los triciclos de motor, no para las
    motos.
  sources: [RGCond art. 4.2]
  frequent: true

- id: permisos-104
  section: El conductor novel
  text: Durante su primer año de permiso, ¿debe circular con su motocicleta a menos velocidad que los demás conductores?
  options:
    - wrong: Sí, no puede rebasar los 80 km/h.
    - wrong: Sí, 20 km/h por debajo del límite de la vía.
    - right: No.
      was: No, se le aplican los mismos límites.
  explanation: >-
    La placa L avisa de la poca experiencia del conductor, pero no lleva consigo ningún límite de
    velocidad propio, en ninguna vía. En una autovía, por ejemplo, puede circular a 120 km/h, como
    cualquier otro motorista.
  sources: [RGC art. 48.1.a, RGVeh anexo XI.V-13]
  frequent: true

- id: permisos-001
  section: Tipos de vehículo
  text: Según la normativa de tráfico, una motocicleta se considera...
  options:
    - right: un vehículo de motor y un automóvil.
    - wrong: un vehículo de motor, pero no un automóvil.
    - wrong: un automóvil si lleva sidecar, pero no si tiene dos ruedas.
  explanation: >-
    La ley define la motocicleta, con o sin sidecar, como un automóvil, y todo automóvil es un vehículo
    de motor. Automóvil no significa lo mismo que turismo. El que queda fuera de las dos categorías es
    el ciclomotor.
  sources: [LSV anexo I.12, LSV anexo I.13, LSV anexo I.14]
  frequent: true

- id: permisos-002
  section: Tipos de vehículo
  text: ¿Qué es un vehículo de dos ruedas provisto de un motor de explosión de 49 centímetros cúbicos que alcanza 60 km/h por construcción?
  options:
    - wrong: Un ciclomotor, porque no supera los 50 cm³.
    - right: Una motocicleta, porque supera los 45 km/h.
    - wrong: Un ciclomotor, porque no supera los 70 km/h.
  explanation: >-
    Para ser ciclomotor hay que cumplir dos límites a la vez: 50 cm³ y 45 km/h por construcción. Basta
    con superar uno de ellos para que el vehículo sea una motocicleta, por pequeña que sea su
    cilindrada.
  sources: [LSV anexo I.9.a, LSV anexo I.14.a]

- id: permisos-003
  section: Tipos de vehículo
  text: Un automóvil de 250 cm³ con tres ruedas asimétricas respecto a su eje longitudinal es...
  options:
    - wrong: un triciclo de motor.
    - wrong: un ciclomotor de tres ruedas.
    - right: una motocicleta con sidecar.
  explanation: >-
    El sidecar va a un lado de la moto, y por eso las tres ruedas quedan asimétricas. En un triciclo de
    motor son simétricas. Tampoco puede ser un ciclomotor, porque los ciclomotores no son automóviles.
  sources: [LSV anexo I.12, LSV anexo I.13, LSV anexo I.14.b, RGVeh anexo II.A]

- id: permisos-109
  section: Tipos de vehículo
  text: Un vehículo de gasolina de 300 cm³ tiene tres ruedas simétricas, dos delante y una detrás. Se trata de...
  options:
    - wrong: una motocicleta con sidecar.
    - right: un triciclo de motor.
    - wrong: un ciclomotor de tres ruedas.
  explanation: >-
    Con tres ruedas simétricas y más de 50 cm³ o de 45 km/h, es un triciclo de motor, que algunos test
    llaman motocicleta de tres ruedas. Con sidecar las ruedas son asimétricas, y un ciclomotor de
    gasolina no pasa de ninguna de esas dos cifras.
  sources: [RGVeh anexo II.A, LSV anexo I.9.b, LSV anexo I.14.b]

- id: permisos-004
  section: Permisos y edades
  text: ¿Qué edad hay que haber cumplido para obtener el permiso de la clase A1?
  options:
    - wrong: Quince años.
    - right: Dieciséis años.
    - wrong: Dieciocho años.
  explanation: >-
    El A1 es el primer permiso que autoriza a conducir motocicletas y se puede obtener con 16 años
    cumplidos. A los 15 solo se puede tener el AM, de ciclomotores, y los 18 son la edad del A2.
  sources: [RGCond art. 4.2]
  frequent: true

- id: permisos-005
  section: Permisos y edades
  text: ¿Cuál es la edad mínima para obtener el permiso de la clase A2?
  options:
    - right: 18 años, se tenga o no el A1.
    - wrong: 17 años, si ya se tiene el permiso A1.
    - wrong: 20 años, igual que para el permiso A.
  explanation: >-
    El A2 exige 18 años cumplidos. Tener el A1 no adelanta esa edad, y no tenerlo tampoco la retrasa.
    Los 20 años son el mínimo para el permiso A, el siguiente escalón.
  sources: [RGCond art. 4.2]
  frequent: true

- id: permisos-006
  section: Permisos y edades
  text: Una persona obtuvo el A2 al cumplir los 18 años. ¿A partir de qué edad podrá obtener el permiso de la clase A?
  options:
    - wrong: A partir de los 21 años.
    - wrong: A partir de los 24 años.
    - right: A partir de los 20 años.
  explanation: >-
    La edad mínima del permiso A es de 20 años, y para entonces ya tendrá los dos años de antigüedad con
    el A2 que se le exigen. Los 21 años solo hacen falta para conducir triciclos de más de 15 kW.
  sources: [RGCond art. 4.2, RGCond art. 5.1.a]

- id: permisos-007
  section: Permisos y edades
  text: Con 15 años cumplidos, ¿qué permiso de conducción se puede obtener?
  options:
    - wrong: El AM y el A1, para motocicletas de hasta 125 cm³.
    - right: Solo el AM, para ciclomotores y cuatriciclos ligeros.
    - wrong: Ninguno, porque todos exigen al menos 16 años.
  explanation: >-
    El AM se obtiene desde los 15 años y autoriza a conducir ciclomotores de dos o tres ruedas y
    cuatriciclos ligeros. No sirve para ninguna motocicleta: para una 125 hay que esperar al A1, a los
    16.
  sources: [RGCond art. 4.2]

- id: permisos-009
  section: El permiso A1
  text: Con el permiso de la clase A1, ¿puede conducir una motocicleta de dos ruedas de 125 centímetros cúbicos y 12 kilovatios?
  options:
    - wrong: Sí.
    - right: No, porque supera la potencia máxima.
    - wrong: Sí, si la motocicleta pesa más de 120 kg.
  explanation: >-
    Los tres límites del A1 se exigen a la vez. Esta moto cumple el de cilindrada, pero pasa de 11 kW, y
    un peso mayor no lo compensa. Para conducirla hace falta al menos el permiso A2.
  sources: [RGCond art. 4.2]
  frequent: true

- id: permisos-010
  section: El permiso A1
  text: Si obtiene hoy el permiso A1, ¿qué relación potencia/peso puede tener como máximo su motocicleta?
  options:
    - right: 0,1 kW/kg.
    - wrong: 0,11 kW/kg.
    - wrong: 0,2 kW/kg.
  explanation: >-
    El límite del A1 es de 0,1 kW por kilo, es decir, al menos 10 kg de peso por cada kilovatio. La
    cifra de 0,11, que aún se ve en algunos test, solo la conservan los permisos antiguos por una
    disposición transitoria del reglamento. La de 0,2 es la del A2.
  sources: [RGCond art. 4.2]
  frequent: true

- id: permisos-011
  section: El permiso A1
  text: Una motocicleta de 125 cm³ tiene 11 kW y pesa 100 kg. ¿Puede conducirla con un permiso de la clase A1 recién obtenido?
  options:
    - wrong: Sí, porque cumple los límites de cilindrada y potencia.
    - wrong: No, porque su potencia debe ser inferior a 11 kW.
    - right: No, porque es demasiado ligera para su potencia.
  explanation: >-
    Al dividir 11 kW entre 100 kg salen 0,11 kW/kg, más que el máximo de 0,1. Los 125 cm³ y los 11 kW
    justos sí se admiten, pero con esa potencia la moto tendría que pesar al menos 110 kg.
  sources: [RGCond art. 4.2]

- id: permisos-012
  section: El permiso A1
  text: Tiene 19 años y su único permiso es el A1, con tres años de antigüedad. ¿Puede conducir una motocicleta de 250 cm³?
  options:
    - wrong: Sí, porque ya tiene más de dos años de experiencia.
    - wrong: Sí, si su potencia no supera los 11 kW.
    - right: No, sigue limitado a 125 cm³.
  explanation: >-
    Los límites del A1 no se amplían con la edad ni con la antigüedad. Una moto de 250 cm³ supera la
    cilindrada máxima aunque tenga poca potencia, de modo que para llevarla hay que obtener el A2.
  sources: [RGCond art. 4.2]

- id: permisos-013
  section: El permiso A1
  text: ¿Autoriza el permiso de la clase A1 a conducir una motocicleta con sidecar?
  options:
    - wrong: No, para llevar sidecar se exige como mínimo el permiso A2.
    - right: Sí, si cumple los límites de cilindrada, potencia y relación potencia/peso.
    - wrong: No, hasta cumplir los 18 años de edad.
  explanation: >-
    Una motocicleta con sidecar sigue siendo una motocicleta, así que entra en el A1 si no pasa de 125
    cm³, 11 kW y 0,1 kW/kg. El sidecar no exige un permiso superior ni una edad distinta.
  sources: [RGCond art. 4.2, LSV anexo I.14.b]
  frequent: true

- id: permisos-014
  section: El permiso A1
  text: Con el permiso de la clase A1 se pueden conducir triciclos de motor cuya potencia no exceda de...
  options:
    - right: 15 kW.
    - wrong: 11 kW.
    - wrong: 35 kW.
  explanation: >-
    Para los triciclos de motor, el A1 fija un único límite: 15 kW de potencia. Es fácil confundirlo con
    los 11 kW, que son el máximo para las motocicletas. Los 35 kW corresponden a las motos del A2.
  sources: [RGCond art. 4.2]
  frequent: true

- id: permisos-015
  section: El permiso A1
  text: Además de motocicletas, ¿cuál de estos vehículos puede conducir el titular de un permiso de la clase A1?
  options:
    - wrong: Un cuatriciclo pesado.
    - right: Un cuatriciclo ligero.
    - wrong: Un tractor agrícola.
  explanation: >-
    Al obtener el A1 se concede también el AM, que cubre los ciclomotores y los cuatriciclos ligeros,
    también llamados cuadriciclos ligeros. Los cuatriciclos pesados y los vehículos agrícolas no entran
    en ningún permiso de moto.
  sources: [RGCond art. 4.2, RGCond art. 5.2.a, RGCond art. 5.9]

- id: permisos-101
  section: El permiso A1
  text: ¿Autoriza el permiso de la clase A1 a conducir ciclomotores?
  options:
    - wrong: Sí, si son de dos ruedas; los de tres exigen otro permiso.
    - wrong: No, salvo que se examine también de la clase AM.
    - right: Sí, de dos o de tres ruedas, indistintamente.
  explanation: >-
    Quien obtiene el A1 recibe también el AM sin otro examen, y lo mismo ocurre con el A2. El AM cubre
    los ciclomotores de dos y de tres ruedas, además de los cuatriciclos ligeros.
  sources: [RGCond art. 5.2.a, RGCond art. 4.2]
  frequent: true

- id: permisos-016
  section: El permiso A2
  text: Durante su primer año con el permiso de la clase A2, ¿qué potencia máxima puede tener la motocicleta que conduzca?
  options:
    - wrong: 25 kW.
    - wrong: 47 kW.
    - right: 35 kW.
  explanation: >-
    El A2 autoriza motocicletas de hasta 35 kW desde el primer día: no existe un periodo inicial con
    menos potencia. Conviene no confundir unidades, porque 35 kW equivalen a unos 47 caballos, no a 47
    kW.
  sources: [RGCond art. 4.2]
  frequent: true

- id: permisos-017
  section: El permiso A2
  text: ¿Es posible conducir una motocicleta de 600 centímetros cúbicos con el permiso de la clase A2?
  options:
    - wrong: No, este permiso llega hasta los 500 cm³.
    - wrong: No, hasta tener dos años de antigüedad.
    - right: Sí, porque este permiso no limita la cilindrada.
  explanation: >-
    El A2 no fija ninguna cilindrada máxima ni exige antigüedad. Una 600 vale si no pasa de 35 kW ni de
    0,2 kW/kg y no deriva de un vehículo con más del doble de su potencia.
  sources: [RGCond art. 4.2]
  frequent: true

- id: permisos-018
  section: El permiso A2
  text: Una motocicleta de 200 kg deriva de un modelo de 80 kW y se ha limitado a 35 kW. ¿Puede conducirla con el permiso de la clase A2?
  options:
    - right: No, porque el modelo original tiene más del doble de su potencia.
    - wrong: Sí, si la limitación figura en su ficha técnica.
    - wrong: No, porque el A2 no admite motocicletas limitadas.
  explanation: >-
    El A2 admite motos limitadas, pero no si derivan de un vehículo con más del doble de su potencia.
    Para una de 35 kW, el original puede tener hasta 70 kW. Que la limitación conste en los papeles no
    cambia esa regla.
  sources: [RGCond art. 4.2]

- id: permisos-019
  section: El permiso A2
  text: Ninguna de estas motocicletas deriva de otra más potente. ¿Cuál puede conducir con el permiso de la clase A2?
  options:
    - wrong: Una de 35 kW que pesa 150 kg.
    - wrong: Una de 40 kW que pesa 220 kg.
    - right: Una de 30 kW que pesa 160 kg.
  explanation: >-
    El A2 exige no pasar de 35 kW ni de 0,2 kW/kg. Con 30 kW y 160 kg salen unos 0,19 kW/kg. La de 35 kW
    y 150 kg da 0,23, demasiado, y la de 40 kW supera la potencia máxima pese lo que pese.
  sources: [RGCond art. 4.2]

- id: permisos-020
  section: El permiso A2
  text: Una persona de 18 años que nunca ha tenido permiso de conducción, ¿puede obtener directamente el A2?
  options:
    - wrong: No, antes debe tener el A1 durante dos años.
    - right: Sí, superando las pruebas teóricas y prácticas.
    - wrong: No, antes debe obtener el permiso AM o el B.
  explanation: >-
    Al A2 se accede directamente desde los 18 años, aprobando sus exámenes. El único permiso de moto que
    exige tener antes otro es el A, para el que se piden dos años de antigüedad con el A2.
  sources: [RGCond art. 4.2, RGCond art. 5.1.a, RGCond art. 5.3]

- id: permisos-021
  section: El permiso A2
  text: ¿Puede conducir un triciclo de motor de 14 kW quien ha obtenido el de la clase A2 como primer permiso?
  options:
    - wrong: No, los triciclos exigen el permiso A o el B.
    - right: Sí, porque el A2 incluye el A1.
    - wrong: No, hasta que cumpla los 21 años.
  explanation: >-
    Quien obtiene el A2 recibe también el A1, que autoriza los triciclos de motor de hasta 15 kW. La
    edad de 21 años y un permiso distinto hacen falta cuando el triciclo supera esa potencia.
  sources: [RGCond art. 4.2, RGCond art. 5.2.b]

- id: permisos-103
  section: El permiso A2
  text: Tiene 18 años y dos de experiencia con el permiso de la clase A1. Para obtener el A2...
  options:
    - wrong: no precisa ninguna prueba, porque se le concede de forma automática.
    - right: debe superar una prueba de circulación o la formación que la sustituya.
    - wrong: debe repetir todas las pruebas teóricas y prácticas, como cualquier aspirante.
  explanation: >-
    Con dos años de experiencia en el A1 hay un camino más corto: superar la prueba en vías abiertas al
    tráfico, que el reglamento permite sustituir por una formación. No se repite la teoría, pero el A2
    nunca llega solo por cumplir años.
  sources: [RGCond art. 5.3, RGCond art. 49.2]

- id: permisos-105
  section: El permiso A2
  text: El permiso de la clase A2 autoriza a conducir motocicletas con una relación potencia/peso máxima de...
  options:
    - right: 0,2 kilovatios por kilogramo.
    - wrong: 0,1 kilovatios por kilogramo.
    - wrong: 0,35 kilovatios por kilogramo.
  explanation: >-
    El A2 admite hasta 0,2 kW por kilo, el doble que el A1, así que una moto de 35 kW debe pesar al
    menos 175 kg. El número 35 corresponde a la potencia máxima, no a la relación entre potencia y peso.
  sources: [RGCond art. 4.2]

- id: permisos-022
  section: Los permisos A y B
  text: Para obtener el permiso de la clase A, además de tener la edad mínima, es necesario...
  options:
    - wrong: tener el A1 o el A2 desde hace dos años y superar una formación.
    - wrong: tener el B desde hace tres años y superar una formación.
    - right: tener el A2 desde hace dos años y superar una formación.
  explanation: >-
    Al permiso A se llega únicamente desde el A2, con dos años de antigüedad como mínimo y superando una
    formación. El tiempo que se haya tenido el A1 o el B no cuenta para ese plazo.
  sources: [RGCond art. 5.1.a, RGCond art. 5.4]
  frequent: true

- id: permisos-023
  section: Los permisos A y B
  text: Tiene 20 años y acaba de obtener el permiso de la clase A. ¿Puede conducir un triciclo de motor de 30 kW?
  options:
    - right: No, hasta que cumpla los 21 años.
    - wrong: Sí, desde el día en que obtiene el permiso.
    - wrong: Sí, porque no supera los 35 kW.
  explanation: >-
    Con el permiso A se puede conducir cualquier motocicleta desde los 20 años, pero los triciclos de
    más de 15 kW deben esperar a los 21 cumplidos. Los 35 kW son un límite de las motos del A2, no de
    los triciclos.
  sources: [RGCond art. 4.2]
  frequent: true

- id: permisos-024
  section: Los permisos A y B
  text: El permiso de la clase B con más de tres años de antigüedad autoriza a conducir, con o sin sidecar, las motocicletas del permiso...
  options:
    - right: A1, solo dentro de España.
    - wrong: A1, en toda la Unión Europea.
    - wrong: A2, dentro de España.
  explanation: >-
    Con más de tres años de permiso B se pueden llevar las mismas motos que con el A1, también con
    sidecar: hasta 125 cm³, 11 kW y 0,1 kW/kg. Es una excepción que la norma española concede para el
    territorio nacional, y nunca alcanza a las motos del A2.
  sources: [RGCond art. 4.2]

- id: permisos-025
  section: Los permisos A y B
  text: ¿Qué permiso autoriza a conducir un cuatriciclo pesado?
  options:
    - right: El de la clase B.
    - wrong: El de la clase A2.
    - wrong: El de la clase A.
  explanation: >-
    Los cuatriciclos pesados, o cuatriciclos de motor, se conducen con el permiso B. Los permisos de
    moto, incluido el A, solo cubren los cuatriciclos ligeros, que se consideran ciclomotores.
  sources: [RGCond art. 4.2]

- id: permisos-107
  section: Los permisos A y B
  text: ¿Autoriza algún permiso de motocicleta a conducir vehículos especiales agrícolas?
  options:
    - wrong: Sí, el de la clase A2, si no superan los 35 kW.
    - wrong: Sí, el de la clase A, a partir de los 21 años.
    - right: No.
      was: No, ni siquiera el de la clase A.
  explanation: >-
    Los tractores y demás vehículos especiales agrícolas se conducen con el permiso B o, dentro de
    ciertos límites, con una licencia propia. Los permisos de moto, incluido el A, no sirven para ellos,
    sean cuales sean su potencia y la edad del conductor.
  sources: [RGCond art. 5.9, RGCond art. 4.2]

- id: permisos-108
  section: Los permisos A y B
  text: ¿Qué permiso se precisa para conducir una motocicleta de 500 centímetros cúbicos y 40 kilovatios?
  options:
    - right: El de la clase A.
    - wrong: El de la clase A2, desde el primer día.
    - wrong: El de la clase A2, con dos años de antigüedad.
  explanation: >-
    Por encima de 35 kW hace falta el permiso A, que autoriza cualquier motocicleta, sin que importe la
    cilindrada. Dos años de A2 permiten optar al A mediante una formación, pero no amplían por sí solos
    los límites del A2.
  sources: [RGCond art. 4.2, RGCond art. 5.4]
  frequent: true

- id: permisos-026
  section: Vigencia y renovación
  text: Como norma general, el permiso de la clase A2 que obtiene una persona de 25 años tiene una vigencia de...
  options:
    - wrong: cinco años.
    - wrong: quince años.
    - right: diez años.
  explanation: >-
    Los permisos de moto tienen una vigencia de diez años mientras su titular no cumpla los 65. El plazo
    de cinco años se aplica a partir de esa edad; ser joven o conductor novel no lo acorta ni lo alarga.
  sources: [RGCond art. 12.2]
  frequent: true

- id: permisos-027
  section: Vigencia y renovación
  text: Como norma general, ¿cuándo debe volver a renovar su permiso de la clase A1 quien lo renueva con 67 años?
  options:
    - wrong: A los tres años.
    - right: A los cinco años.
    - wrong: A los diez años.
  explanation: >-
    A partir de los 65 años, la vigencia de los permisos de moto baja de diez años a cinco. El plazo de
    tres años es el de los permisos de camión y autobús a esas edades.
  sources: [RGCond art. 12.1, RGCond art. 12.2]

- id: permisos-028
  section: Vigencia y renovación
  text: Para prorrogar la vigencia del permiso de conducción es necesario...
  options:
    - wrong: aprobar un examen teórico sobre las normas que hayan cambiado.
    - right: acreditar la aptitud psicofísica en un centro de reconocimiento.
    - wrong: superar un curso de sensibilización y reeducación vial.
  explanation: >-
    Al renovar se comprueba que el conductor conserva sus aptitudes psicofísicas, mediante el informe de
    un centro de reconocimiento autorizado. No hay que repetir exámenes, y el curso de sensibilización
    sirve para recuperar puntos.
  sources: [RGCond art. 13.1, RGCond art. 44.1]
  frequent: true

- id: permisos-029
  section: Vigencia y renovación
  text: ¿Puede conducir si su permiso caducó hace un mes y aún no ha pedido la prórroga?
  options:
    - wrong: Sí, dispone de tres meses de margen desde que caducó.
    - wrong: No, y para renovarlo tendrá que examinarse de nuevo.
    - right: No, pero puede renovarlo sin examinarse.
  explanation: >-
    Un permiso caducado no autoriza a conducir ni un día, aunque se puede prorrogar con el
    reconocimiento psicofísico, sin exámenes. Los tres meses son la antelación con la que se puede pedir
    la prórroga, no un margen posterior.
  sources: [RGCond art. 12.4, RGCond art. 13.1, RGCond art. 13.3]

- id: permisos-113
  section: Vigencia y renovación
  text: ¿Debe el titular de un permiso de conducción comunicar su cambio de domicilio a la Jefatura Provincial de Tráfico?
  options:
    - wrong: Sí, en un plazo de treinta días.
    - wrong: No.
    - right: Sí, en un plazo de quince días.
  explanation: >-
    El cambio de domicilio, como el de cualquier dato del permiso, se comunica en los quince días
    siguientes. No se puede dejar para la renovación, porque a esa dirección envía Tráfico sus
    notificaciones.
  sources: [RGCond art. 10, LSV art. 60.1]

- id: permisos-032
  section: Restricciones y adaptaciones
  text: Una persona con una discapacidad física que le impide obtener un permiso ordinario, ¿puede llegar a obtener un permiso de moto?
  options:
    - right: Sí, uno extraordinario, con las adaptaciones o restricciones que procedan.
    - wrong: No, su opción es un vehículo para personas de movilidad reducida.
    - wrong: Sí, como máximo el de la clase AM, para ciclomotores.
  explanation: >-
    Una discapacidad no cierra por sí sola el acceso a la moto. Si la persona puede conducir con
    seguridad con un vehículo adaptado o con ciertas limitaciones, obtiene un permiso extraordinario en
    el que constan esas condiciones.
  sources: [RGCond art. 7.2, RGCond art. 46.3]

- id: permisos-034
  section: El conductor novel
  text: ¿Qué indica esta señal colocada en la parte posterior de un vehículo?
  picture:
    name: doc-green-l-plate
    alt: Placa rectangular verde con una letra L blanca.
  options:
    - wrong: Que circula en una clase práctica de autoescuela.
    - wrong: Que su conductor tiene el permiso desde hace menos de tres años.
    - right: Que su conductor tiene el permiso desde hace menos de un año.
  explanation: >-
    La L blanca sobre fondo verde es la señal de conductor novel y se lleva durante el primer año del
    primer permiso. La de las autoescuelas es distinta: tiene el fondo azul y lleva la palabra
    «prácticas».
  sources: [RGVeh anexo XI.V-13, RGVeh anexo XI.V-14]
  frequent: true

- id: permisos-036
  section: El conductor novel
  text: Obtuvo su primer permiso hace dos meses y va a usar la motocicleta de su madre, que conduce desde hace veinte años. ¿Debe ponerle la placa L?
  options:
    - wrong: No, porque la señal depende de quién es el titular.
    - right: Sí, porque la señal depende de quién conduce.
    - wrong: No, mientras circule por vías urbanas.
  explanation: >-
    La L avisa de que quien conduce es novel, sea de quien sea la moto y circule por donde circule. Por
    eso es una señal movible: se pone cuando conduce el novel y se quita cuando lo hace otra persona.
  sources: [RGVeh anexo XI.V-13]

- id: permisos-038
  section: El conductor novel
  text: Con cuatro años de permiso B y el A2 recién obtenido, ¿puede circular en motocicleta sin la placa L?
  options:
    - right: Sí.
      was: Sí, porque ya ha tenido otro permiso más de un año.
    - wrong: No, debe llevarla durante su primer año en moto.
    - wrong: No, debe llevarla durante seis meses.
  explanation: >-
    Quien ya ha tenido durante al menos un año otro permiso, de cualquier clase, no se considera
    conductor novel. Da igual que fuera el del coche, y tampoco influye la cilindrada de la moto.
  sources: [RGVeh anexo XI.V-13]
  frequent: true

- id: permisos-040
  section: El conductor novel
  text: Tiene 20 años y obtuvo su primer permiso hace 18 meses. ¿Se le aplica todavía la tasa de alcohol reducida?
  options:
    - wrong: No, dejó de aplicarse al cumplir un año de permiso.
    - right: Sí, aunque ya no tiene que llevar la L.
    - wrong: Sí, y además debe seguir llevando la L.
  explanation: >-
    Son dos plazos distintos. La L se lleva durante un año, mientras que la tasa reducida, de 0,15 mg/l
    en aire espirado, se aplica durante los dos años siguientes a la obtención del permiso.
  sources: [RGC art. 20, RGVeh anexo XI.V-13]

- id: permisos-102
  section: El conductor novel
  text: Su primer permiso fue el de la clase B, hace seis meses, y hoy obtiene el A2. ¿Debe llevar la placa L en la motocicleta?
  options:
    - right: Sí, pero solo durante seis meses más.
    - wrong: Sí, durante un año a partir de hoy.
    - wrong: No, porque ya era titular de otro permiso.
  explanation: >-
    El año de la L se cuenta desde el primer permiso, sea de la clase que sea, y no vuelve a empezar con
    cada uno. Como aún no lo ha completado, le quedan seis meses, en coche y en moto. Solo se libra
    quien ya ha tenido otro permiso un año entero.
  sources: [RGVeh anexo XI.V-13]
  frequent: true

- id: permisos-044
  section: Los puntos
  text: Conducir una motocicleta con el casco de protección puesto, pero sin abrochar, supone la pérdida de...
  options:
    - right: cuatro puntos.
    - wrong: tres puntos.
    - wrong: dos puntos.
  explanation: >-
    Desde marzo de 2022, usar el casco de forma inadecuada resta cuatro puntos, los mismos que no
    llevarlo. No hay rebaja por tenerlo puesto: sin abrochar puede salir despedido en una caída.
  sources: [LSV anexo II.15, RGC art. 118.1.a]
  reform: true

- id: permisos-048
  section: Los puntos
  text: Según la ley, superar un curso de conducción segura y eficiente, teniendo saldo positivo, permite sumar...
  options:
    - right: dos puntos, sin superar un saldo de quince.
    - wrong: seis puntos, sin superar un saldo de doce.
    - wrong: cuatro puntos, sin superar un saldo de quince.
  explanation: >-
    Estos cursos dan dos puntos adicionales, hasta el saldo máximo de quince. No hay que confundirlos
    con los de sensibilización y reeducación vial, que sirven para recuperar hasta seis puntos perdidos.
  sources: [LSV art. 63.5, LSV art. 65.4]
  reform: true

- id: permisos-041
  section: Los puntos
  text: Quien obtiene su primer permiso de conducción empieza con un saldo de...
  options:
    - wrong: doce puntos.
    - wrong: seis puntos.
    - right: ocho puntos.
  explanation: >-
    Con el primer permiso se reciben ocho puntos, sea de la clase que sea. Los doce no se tienen desde
    el principio: llegan tras dos años sin sanciones firmes que resten puntos.
  sources: [LSV art. 63.2.a, LSV art. 65.2]
