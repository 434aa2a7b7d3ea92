title: Marcas viales
order: 14
source: RGC anexo I.5
signs:
  - id: linea-discontinua
    code: M-1.1 a M-1.3
    picture: mark-broken-alone
    name: Línea discontinua
    meaning: Separa los carriles. Puedes cruzarla para girar o cambiar de carril, cediendo el paso a quien va por él. No
      circules sobre ella, salvo que la anchura del carril lo exija y sea seguro.
    look: Raya blanca a trazos en medio de la calzada.
    nicknames: [raya discontinua]
    answer: Separa carriles, y puede cruzarse para una maniobra permitida.
    like: [linea-continua, carril-reversible]
  - id: carril-reversible
    code: M-1.4 y M-1.5
    picture: mark-reversible-lane
    name: Líneas discontinuas dobles
    meaning: Delimitan por los dos lados un carril reversible. Los semáforos de carril u otros medios te dicen en qué
      sentido está abierto.
    look: Dos pares de rayas blancas a trazos, un par a cada lado del carril del medio.
    nicknames: [carril reversible]
    answer: Delimita un carril que se abre a un sentido o al otro.
    like: [doble-linea-continua, M-7.12]
  - id: linea-discontinua-ancha
    code: M-1.6 y M-1.7
    picture: mark-wide-broken-alone
    name: Línea discontinua ancha
    meaning: "Separa un carril especial: de aceleración o deceleración, de trenzado, para vehículos lentos o reservado, como
      el carril bus. Puedes usar el reservado para ciertas maniobras permitidas."
    look: Raya blanca muy gruesa, de trazos cortos, a lo largo de la calzada.
    answer: Separa un carril especial, como uno reservado o de aceleración.
    like: [carril-reversible, M-4.4]
  - id: linea-continua
    code: M-2.1 a M-2.3
    picture: mark-continuous-alone
    name: Línea continua
    meaning: No puedes atravesarla ni circular sobre ella y, si separa los dos sentidos, tampoco ir por su izquierda. Solo
      valen las excepciones que fija el reglamento.
    look: Raya blanca seguida, sin cortes, en medio de la calzada.
    nicknames: [raya continua]
    answer: No se puede atravesar ni circular sobre ella.
    like: [linea-discontinua, carril-reversible]
  - id: doble-linea-continua
    picture: mark-double-continuous
    name: Doble línea continua
    meaning: "Significa lo mismo que una sola línea continua: no puedes atravesarla, circular sobre ella ni, si separa los
      dos sentidos, ir por su izquierda."
    look: Dos rayas blancas seguidas y juntas en medio de la carretera.
    nicknames: [doble continua]
    answer: No se puede atravesar desde ninguno de los dos lados.
    like: [carril-reversible, linea-discontinua]
  - id: borde-de-calzada
    code: M-2.5 a M-2.7
    picture: mark-edges-alone
    name: Línea de borde de calzada
    meaning: Marca dónde acaba la calzada. Aunque sea continua, puedes cruzarla si una emergencia te obliga a usar el arcén.
      Que sea continua o discontinua no cambia quién puede ir por él.
    look: Una raya blanca seguida a cada lado de la carretera, y ninguna en medio.
    nicknames: [línea del arcén]
    answer: Delimita la calzada, y puede cruzarse en una emergencia.
    like: [linea-discontinua-ancha, M-7.8]
  - id: discontinua-de-tu-lado
    code: M-3.1 a M-3.3
    picture: mark-mixed-broken-near
    name: Línea continua adosada a discontinua, con la discontinua de tu lado
    meaning: Solo cuenta la línea de tu lado, así que puedes cruzarla. Si empiezas a adelantar desde aquí, puedes atravesar
      la continua para volver a tu carril.
    look: Dos rayas blancas juntas, una seguida y otra a trazos; la moto va junto a la de trazos.
    answer: Desde el carril de la moto se puede cruzar; desde el otro, no.
    like: [continua-de-tu-lado, doble-linea-continua]
  - id: continua-de-tu-lado
    code: M-3.1 a M-3.3
    picture: mark-mixed-continuous-near
    name: Línea continua adosada a discontinua, con la continua de tu lado
    meaning: Solo cuenta la línea de tu lado, así que no puedes cruzarla. Quien viene por el otro carril sí puede.
    look: Dos rayas blancas juntas, una seguida y otra a trazos; la moto va junto a la seguida.
    answer: Desde el carril de la moto no se puede cruzar; desde el otro, sí.
    like: [discontinua-de-tu-lado, doble-linea-continua]
  - code: M-4.1
    picture: mark-stop-line-alone
    name: Línea de detención
    meaning: No la rebases cuando tengas que detenerte por un stop, un semáforo, un agente, un puesto de control, un paso
      para peatones, un paso a nivel o un puente móvil. Si desde ella no ves lo suficiente, detente otra vez donde veas.
    look: Raya blanca gruesa y seguida, atravesada en el carril.
    nicknames: [línea de stop]
    answer: Línea que no se rebasa cuando hay obligación de detenerse.
    like: [M-4.3, M-7.6]
  - code: M-4.2
    picture: mark-give-way-line-alone
    name: Línea de ceda el paso
    meaning: No la rebases cuando tengas que ceder el paso, salvo que algo anormal te quite visibilidad. Por sí sola no te
      obliga a detenerte.
    look: Raya blanca gruesa y a trazos, atravesada en el carril.
    nicknames: [línea de ceda]
    answer: Línea que no se rebasa cuando hay que ceder el paso.
    like: [M-4.5, M-4.3]
  - code: M-4.3
    picture: mark-zebra-alone
    name: Paso para peatones
    meaning: Es un paso para peatones, y tienes que dejarles pasar.
    look: Bandas blancas y anchas pintadas de acera a acera.
    nicknames: [paso de cebra]
    answer: Paso en el que hay que dejar cruzar a los peatones.
    like: [M-4.4, cebreado]
  - code: M-4.4
    picture: mark-cyclist-crossing
    name: Paso para ciclistas
    meaning: Es un paso para ciclistas, y tienes que dejarles pasar. El suelo puede ir pintado de rojo. Con semáforo, esta
      marca puede señalar también un paso para peatones.
    look: Dos filas de cuadritos blancos que cruzan la calle, con una bici a punto de pasar.
    answer: Paso en el que hay que dejar cruzar a los ciclistas.
    like: [M-4.5, cebreado]
  - code: M-4.5
    picture: mark-speed-hump
    name: Reductor de velocidad «lomo de asno»
    meaning: Los tres triángulos están pintados en la subida de un reductor de velocidad.
    look: Tres triángulos blancos y alargados en cada carril, sobre una franja más clara.
    nicknames: [guardia tumbado, resalto]
    answer: Hay un reductor de velocidad elevado sobre la calzada.
    like: [M-6.5, M-8.1]
  - id: flechas-de-seleccion
    code: M-5.1, M-5.2 y M-5.6
    picture: mark-lane-arrows-alone
    name: Flechas de selección de carriles
    meaning: Te dicen qué movimientos puedes o debes hacer desde ese carril. Una flecha de frente no impide cambiar de
      carril, si sigues en la misma dirección y las líneas lo permiten.
    look: Flechas blancas pintadas en el suelo, una recta y otra doblada, cada una en su carril.
    nicknames: [flechas del suelo]
    answer: Movimientos permitidos u obligados desde cada carril.
    like: [M-5.4, M-5.5]
  - code: M-5.4
    picture: mark-lane-end-arrows
    name: Flecha de fin de carril
    meaning: Tu carril termina pronto. Déjalo hacia donde apunta la flecha, cediendo el paso a quienes van por el otro.
    look: Flechas blancas inclinadas, pintadas dentro de un carril, que apuntan al de al lado.
    answer: El carril termina pronto, y hay que dejarlo.
    like: [M-5.5, M-7.12]
  - code: M-5.5
    picture: mark-return-arrows
    name: Flecha de retorno
    meaning: Anuncia una línea continua. No empieces a adelantar y, si ya lo estás haciendo, vuelve a tu derecha cuanto antes.
    look: Flechas blancas curvas, pintadas entre los trazos de la raya del medio.
    answer: "Se acerca una línea continua: hay que acabar de adelantar."
    like: [M-5.4, flechas-de-seleccion]
  - id: stop-pintado
    code: M-6.3 y M-6.4
    picture: mark-stop-alone
    name: Stop pintado en la calzada
    meaning: Detente ante la línea de detención o, si no la hay, justo antes de la otra calzada, y cede el paso. Si el
      carril está delimitado por líneas, solo obliga a quien va por él.
    look: La palabra STOP pintada en blanco en el suelo de un carril.
    nicknames: [stop en el suelo]
    answer: En ese carril hay que detenerse siempre, y ceder el paso.
    like: [M-6.5, S-840]
  - code: M-6.5
    picture: mark-give-way
    name: Ceda el paso pintado en la calzada
    meaning: Cede el paso a quienes circulan por la calzada a la que te acercas, y detente ante la línea si hace falta. Si
      el carril está delimitado por líneas, solo obliga a quien va por él.
    look: Triángulo blanco y alargado pintado en el suelo, con la punta hacia la moto.
    nicknames: [ceda en el suelo]
    answer: En ese carril hay que ceder el paso, deteniéndose solo si es preciso.
    like: [stop-pintado, M-5.4]
  - id: velocidad-pintada
    code: M-6.6 y M-6.7
    picture: mark-speed-alone
    name: Limitación de velocidad pintada en la calzada
    meaning: No superes esa velocidad, en km/h, hasta una señal que le ponga fin o la cambie. Si el carril está delimitado
      por líneas, solo obliga a quien va por él.
    look: Un número blanco, el 30, pintado en el suelo de un carril.
    answer: Velocidad máxima permitida en ese carril.
    like: [S-50d, S-7]
  - id: simbolo-pintado
    code: M-6.1, M-6.2 y M-6.8 a M-6.16
    picture: mark-bicycle-symbol
    name: Símbolo de zona reservada o con prioridad
    meaning: "El carril o la zona se reserva, o da prioridad, a quienes muestra el dibujo: ciclos, peatones, personas con
      movilidad reducida, patinetes o vehículos eléctricos, entre otros."
    look: Una bici blanca pintada en el suelo de un carril.
    nicknames: [carril bici]
    answer: Carril o zona reservados a ciertos usuarios, o con prioridad para ellos.
    like: [M-4.4, R-114]
  - id: cebreado
    code: M-7.1 y M-7.2
    picture: mark-hatching
    name: Cebreado
    meaning: No puedes entrar en esta zona. Solo pueden hacerlo quienes están obligados a circular por el arcén.
    look: Zona de rayas blancas en diagonal, rodeada por una raya seguida.
    nicknames: [isleta pintada]
    answer: Zona en la que no se puede entrar, salvo quien deba ir por el arcén.
    like: [M-4.3, M-7.11]
  - id: plazas-blancas
    code: M-7.3 y M-7.4
    picture: mark-bays-white
    name: Marcas de estacionamiento
    meaning: Delimitan las plazas donde puedes estacionar, y cómo debes colocar el vehículo en ellas.
    look: Rectángulos de rayas blancas junto a la acera, con un coche dentro.
    nicknames: [plazas de aparcamiento]
    answer: Plazas de estacionamiento, y cómo colocarse en ellas.
    like: [M-7.9, avanza-motos]
  - id: plazas-de-color
    code: M-7.3 y M-7.4
    picture: mark-bays-blue
    name: Marcas de estacionamiento de color
    meaning: Un color distinto del blanco, o un dibujo, avisa de un límite de tiempo, de usuarios o de finalidad. El azul
      suele indicar estacionamiento de duración limitada.
    look: Rectángulos de rayas azules junto a la acera, con un coche dentro.
    nicknames: [zona azul, ORA]
    answer: Plazas de estacionamiento con alguna limitación, como de tiempo.
    like: [M-7.7, avanza-motos]
  - code: M-7.6
    picture: mark-reserved-lane-start
    name: Comienzo de carril reservado
    meaning: Aquí empieza un carril reservado a ciertos vehículos, como autobuses, taxis o ciclos.
    look: Cuña de barras blancas inclinadas, cada vez más largas, que cruza un carril.
    nicknames: [inicio del carril bus]
    answer: Empieza un carril reservado a ciertos vehículos.
    like: [M-7.11, M-4.5]
  - code: M-7.7
    picture: mark-yellow-broken
    name: Línea amarilla discontinua
    meaning: No puedes estacionar en ese lado a lo largo de la línea, pero sí parar. Si la prohibición es solo a ciertas
      horas, lo dice una señal.
    look: Raya amarilla a trazos junto al bordillo.
    answer: Prohibido estacionar en ese lado, aunque se puede parar.
    like: [M-7.8, marcas-de-obras]
  - code: M-7.8
    picture: mark-yellow-continuous
    name: Línea amarilla continua
    meaning: No puedes parar ni estacionar en ese lado a lo largo de la línea. Si la prohibición es solo a ciertas horas, lo
      dice una señal.
    look: Raya amarilla seguida junto al bordillo.
    nicknames: [bordillo amarillo]
    answer: Prohibido parar y estacionar en ese lado.
    like: [M-7.7, marcas-de-obras]
  - code: M-7.9
    picture: mark-yellow-zigzag
    name: Línea amarilla en zigzag
    meaning: "No puedes estacionar: el sitio se reserva para un uso breve, como una parada de autobús o la carga y descarga."
    look: Raya amarilla en zigzag junto a la acera.
    nicknames: [carga y descarga]
    answer: Zona reservada a un uso especial, donde no se puede estacionar.
    like: [M-8.2, M-7.10]
  - code: M-7.10
    picture: mark-yellow-box
    name: Cuadrícula amarilla
    meaning: No entres en el cruce, aunque tengas prioridad o el semáforo en verde, si puedes quedarte detenido dentro y
      estorbar a quienes cruzan.
    look: Rejilla de rayas amarillas cruzadas en medio de un cruce.
    nicknames: [cuadros amarillos]
    answer: No hay que entrar si se puede quedar detenido y estorbar.
    like: [cebreado, M-7.11]
  - code: M-7.11
    picture: mark-escape-chequers
    name: Acceso a un lecho de frenado
    meaning: Aquí empieza una zona de frenado de emergencia. No puedes parar, estacionar ni usarla para otra cosa.
    look: Cuadros blancos y rojos, como un tablero de ajedrez, a un lado de la carretera.
    nicknames: [damero, pista de frenado]
    answer: Empieza una zona de frenado de emergencia.
    like: [M-7.10, M-7.6]
  - code: M-7.12
    picture: mark-chevrons
    name: Marcas de separación entre vehículos
    meaning: Te sirven de referencia para guardar la separación mínima con el vehículo de delante, en túneles y en tramos
      con riesgo de alcances.
    look: Picos blancos en forma de V, pintados uno tras otro en el carril.
    nicknames: [galones]
    answer: Referencia para guardar la separación con el de delante.
    like: [M-8.1, flechas-de-seleccion]
  - id: avanza-motos
    picture: mark-advanced-stop-box
    name: Avanza-motos o avanza-bicis
    meaning: Con el semáforo en rojo, solo pueden esperar entre las dos líneas los vehículos que aparecen pintados.
    look: Dos rayas blancas atravesadas en la calle, con motos pintadas entre ellas.
    nicknames: [avanzamotos, avanzabicis]
    answer: Espacio de espera ante el semáforo, solo para ciertos vehículos.
    like: [plazas-blancas, M-4.4]
    new: true
  - code: M-8.1
    picture: mark-dragons-teeth
    name: Dientes de dragón
    meaning: Te acercas a una travesía o a una vía urbana. Reduce bastante la velocidad y extrema la precaución.
    look: Dos filas de triángulos blancos, como colmillos, a los lados del carril.
    answer: "Se acerca una travesía o una vía urbana: hay que ir más despacio."
    like: [M-8.2, M-7.12]
    new: true
  - code: M-8.2
    picture: mark-jagged-edges
    name: Líneas de borde quebradas
    meaning: Te acercas a un paso para peatones o para ciclistas. Reduce la velocidad y presta más atención.
    look: Rayas blancas en zigzag a los dos lados del carril.
    nicknames: [zigzag blanco]
    answer: "Se acerca un paso para peatones o ciclistas: hay que ir más despacio."
    like: [M-8.1, M-7.9]
    new: true
  - id: marcas-de-obras
    picture: mark-yellow-roadworks
    name: Marcas amarillas de obras
    meaning: Las marcas nuevas de un tramo en obras son amarillas. Las anteriores que sigan valiendo pueden quedarse en blanco.
    look: Rayas amarillas que se desvían por encima de las blancas.
    answer: Marcas provisionales que guían por un tramo en obras.
    like: [M-7.8, M-7.7]
