title: Señales en los vehículos
order: 18
source: RGVeh anexo XI
signs:
  - code: V-1
    picture: plate-v-1
    name: Vehículo prioritario
    meaning: Es un vehículo de policía, bomberos, protección civil y salvamento o asistencia sanitaria, en servicio urgente.
      Puede usar a la vez la sirena.
    look: Luz azul que destella en el techo de un coche.
    nicknames: [sirena, rotativo azul]
    answer: Vehículo prioritario en servicio urgente.
    like: [V-2, V-12]
  - code: V-2
    picture: car-tractor-beacon
    name: Vehículo-obstáculo en la vía
    meaning: Es un vehículo que trabaja en la vía o junto a ella, parado o a 40 km/h como mucho. También la llevan los
      transportes especiales y los vehículos que los acompañan.
    look: Luz amarilla o naranja que destella sobre un tractor.
    nicknames: [rotativo naranja]
    answer: Vehículo que trabaja en la vía, parado o muy despacio.
    like: [V-1, V-9]
  - code: V-4
    picture: plate-v-4
    name: Limitación de velocidad
    meaning: El vehículo que la lleva no debe circular a más de esa velocidad, en km/h.
    look: Disco blanco con un número negro, el 40, en la trasera de un remolque.
    nicknames: [disco de velocidad]
    answer: Ese vehículo no debe superar esa velocidad.
    like: [R-411, R-201]
  - code: V-5
    picture: doc-slow-vehicle-plate
    name: Vehículo lento
    meaning: Ese vehículo de motor, o conjunto de vehículos, no puede pasar de 40 km/h por construcción.
    look: Triángulo rojo, relleno y con las puntas cortadas.
    answer: Vehículo que, por construcción, no pasa de 40 km/h.
    like: [V-16, V-6]
  - code: V-6
    picture: plate-v-6
    name: Vehículo largo
    meaning: Ese vehículo, o conjunto de vehículos, mide más de 12 m. La lleva detrás.
    look: Placa alargada amarilla con el borde rojo.
    answer: Vehículo o conjunto de más de 12 metros de longitud.
    like: [V-20, V-11]
  - code: V-7
    picture: plate-v-7
    name: Distintivo de nacionalidad española
    meaning: El vehículo está matriculado en España.
    look: Óvalo blanco con una letra E negra.
    nicknames: [pegatina E]
    answer: Vehículo matriculado en España.
    like: [V-12, V-10]
  - code: V-9
    picture: plate-v-9
    name: Servicio público
    meaning: El vehículo se dedica a prestar un servicio público.
    look: Placa blanca con las letras SP en negro.
    nicknames: [placa SP]
    answer: Vehículo dedicado a un servicio público.
    like: [V-1, V-12]
  - code: V-10
    picture: plate-v-10
    name: Transporte escolar
    meaning: El vehículo está haciendo transporte escolar. La lleva por dentro, donde se vea desde fuera.
    look: Cuadrado amarillo con dos niños en negro.
    nicknames: [autobús escolar]
    answer: Vehículo que está haciendo transporte escolar.
    like: [V-14, S-28]
  - code: V-11
    picture: plate-v-11
    name: Transporte de mercancías peligrosas
    meaning: El vehículo lleva mercancías peligrosas. El número de arriba identifica el peligro, y el de abajo, la materia.
    look: Placa naranja de borde negro con dos filas de números.
    nicknames: [panel naranja]
    answer: Vehículo que transporta mercancías peligrosas.
    like: [V-6, V-12]
  - code: V-12
    picture: plate-v-12
    name: Placa de ensayo o investigación
    meaning: El vehículo está haciendo pruebas especiales o ensayos de investigación.
    look: Placa roja con las letras F.V. en blanco.
    nicknames: [placa FV]
    answer: Vehículo en pruebas especiales o ensayos de investigación.
    like: [V-9, V-14]
  - code: V-13
    picture: doc-green-l-plate
    name: Conductor novel
    meaning: Quien conduce obtuvo su primer permiso hace menos de un año. En una moto basta con llevarla detrás, en un sitio
      visible.
    look: Placa verde con una letra L blanca.
    nicknames: [la L, placa de novato]
    answer: Su conductor tiene el permiso desde hace menos de un año.
    like: [V-14, V-5]
  - code: V-14
    picture: plate-v-14
    name: Aprendizaje de la conducción
    meaning: El vehículo circula para enseñar a conducir o para un examen. La placa es azul en las autoescuelas, y roja con
      licencia de aprendizaje.
    look: Placa azul con una letra L blanca y la palabra PRÁCTICAS.
    nicknames: [coche de autoescuela]
    answer: Vehículo en una clase de conducción o en un examen.
    like: [V-13, V-12]
  - code: V-15
    picture: plate-v-15
    name: Conductor con discapacidad
    meaning: Quien conduce tiene una discapacidad y se desplaza con dificultad, por lo que puede usar las facilidades que se
      le concedan.
    look: Cuadrado azul con una persona en silla de ruedas.
    nicknames: [minusválido, movilidad reducida]
    answer: Su conductor tiene una discapacidad y se desplaza con dificultad.
    like: [V-1, V-9]
  - code: V-16
    picture: plate-v-16
    name: Dispositivo de preseñalización de peligro
    meaning: El vehículo ha quedado inmovilizado en la calzada, o se le ha caído la carga. Se coloca lo más alto posible, y
      comunica dónde está.
    look: Luz pequeña, amarilla o naranja, que destella sobre el techo de un coche.
    nicknames: [baliza, baliza de emergencia]
    answer: Vehículo inmovilizado en la calzada, o con la carga caída.
    like: [V-1, V-5]
  - code: V-19
    picture: doc-itv-sticker
    name: Distintivo de inspección técnica periódica
    meaning: El vehículo ha superado la ITV, y la pegatina dice cuándo le toca la siguiente. Si no tiene parabrisas, va en
      un sitio bien visible.
    look: Pegatina con números romanos, las letras ITV y un número grande.
    nicknames: [pegatina de la ITV]
    answer: Inspección técnica superada, y fecha de la próxima.
    like: [V-25, V-7]
  - code: V-20
    picture: car-load-panel
    name: Panel para cargas que sobresalen
    meaning: La carga sobresale por detrás, y el panel va en su extremo. Si sobresale en todo el ancho del vehículo, lleva
      dos, con las franjas en V invertida.
    look: Cuadrado de rayas rojas y blancas en diagonal.
    nicknames: [placa del portabicis]
    answer: La carga sobresale por detrás del vehículo.
    like: [V-6, V-11]
  - code: V-22
    picture: plate-v-22
    name: Cartel avisador de acompañamiento de ciclistas
    meaning: Hay ciclistas circulando cerca. Lo lleva en lo alto el vehículo que los acompaña.
    look: Cartel con una bici dentro de un triángulo y la palabra CICLISTAS.
    answer: Vehículo que acompaña a ciclistas, que circulan cerca.
    like: [P-22a, R-407a]
  - code: V-25
    picture: plate-v-25
    name: Distintivo ambiental
    meaning: "Dice la clasificación ambiental del vehículo: 0 emisiones, ECO, C o B. La categoría A no tiene distintivo."
    look: Pegatina redonda verde con una letra C.
    nicknames: [etiqueta ambiental, pegatina de la DGT]
    answer: Clasificación ambiental del vehículo.
    like: [V-19, V-13]
