- id: pasajero-carga-002
  section: Cómo debe ir el pasajero
  text: El acompañante que viaja detrás del conductor de una motocicleta está obligado a ir...
  options:
    - right: a horcajadas y con los pies en los reposapiés.
    - wrong: a horcajadas, con o sin los pies apoyados.
    - wrong: a horcajadas o de lado, sujeto a las asas.
  explanation: >-
    La norma exige las dos cosas: una pierna a cada lado y los pies apoyados en los reposapiés
    laterales. Con las piernas colgando, el pasajero no puede afirmarse en las frenadas y se arriesga a
    tocar la rueda o el escape.
  sources: [RGC art. 12.1.a]
  frequent: true

- id: pasajero-carga-011
  section: Qué debe hacer el pasajero
  text: Las tres motocicletas toman una curva a la derecha. ¿Qué pasajero, vestido de verde, va bien colocado?
  picture:
    name: rider-passenger-leans-numbered
    alt: Tres motos inclinadas a la derecha, vistas desde atrás. El pasajero 1 se echa a la izquierda; el 2 se inclina a la derecha más que el conductor; el 3 va alineado con él.
  options:
    - wrong: El número 1.
    - wrong: El número 2.
    - right: El número 3.
  explanation: >-
    El pasajero debe acompañar al conductor con su misma inclinación, como si formaran un solo cuerpo.
    Si se echa hacia fuera para compensar, o hacia dentro para ayudar, cambia la trayectoria y obliga a
    corregir en plena curva.
  frequent: true

- id: pasajero-carga-017
  section: Conducir con más peso
  text: A igual velocidad, ¿qué aumenta al llevar acompañante y equipaje en la motocicleta?
  options:
    - wrong: El tiempo de reacción.
    - wrong: La distancia de reacción.
    - right: La distancia de frenado.
  explanation: >-
    Con más masa, los frenos tienen más energía que disipar y la moto recorre más metros hasta parar:
    hay que dejar más separación. El tiempo de reacción depende del conductor, y los metros recorridos
    durante él no varían con el peso.
  frequent: true

- id: pasajero-carga-001
  section: Cómo debe ir el pasajero
  text: ¿Está permitido llevar un acompañante adulto en un ciclomotor de dos ruedas?
  options:
    - wrong: No.
    - wrong: Sí, si cabe en el asiento y llega a los reposapiés.
    - right: Sí, si así consta en la documentación del vehículo.
  explanation: >-
    Ciclomotores y motocicletas siguen la misma regla: pueden llevar un pasajero si su permiso o
    licencia de circulación lo recoge. Un asiento largo no convierte en biplaza un vehículo autorizado
    para una sola persona.
  sources: [RGC art. 12.1]
  frequent: true

- id: pasajero-carga-003
  section: Cómo debe ir el pasajero
  text: ¿Está obligado el conductor de una motocicleta a cuidar de que su pasajero, mayor de edad, mantenga la posición adecuada?
  options:
    - wrong: No, de eso debe ocuparse únicamente el pasajero.
    - wrong: No, salvo en vías interurbanas.
    - right: Sí.
      was: Sí, es una obligación del conductor.
  explanation: >-
    El conductor debe cuidar de su propia posición, de la de sus pasajeros y de la colocación de lo que
    transporta, para que nada interfiera en la conducción. La obligación es la misma en cualquier vía y
    no desaparece porque el pasajero sea adulto.
  sources: [RGC art. 18.1, LSV art. 13.2]

- id: pasajero-carga-004
  section: Cómo debe ir el pasajero
  text: Un agente de la autoridad detiene una motocicleta de dos plazas en la que viajan tres adultos, todos con casco de protección. ¿Qué puede hacer?
  options:
    - wrong: Denunciar al conductor, pero no inmovilizarla.
    - right: Denunciar al conductor e inmovilizar la motocicleta.
    - wrong: Inmovilizarla solo en caso de exceso de peso.
  explanation: >-
    Sin contar la del conductor, esa moto tiene una plaza y lleva a dos personas. Un exceso de ocupación
    del 50 % ya permite inmovilizarla mientras dure, además de denunciar, aunque no se rebase la masa
    máxima autorizada.
  sources: [RGC art. 9.1, LSV art. 76.u, LSV art. 104.1.g]

- id: pasajero-carga-005
  section: Niños en la moto
  text: Como norma general, ¿cuál es la edad mínima para viajar de pasajero en una motocicleta?
  options:
    - wrong: Siete años.
    - right: Doce años.
    - wrong: Catorce años.
  explanation: >-
    Está prohibido llevar a menores de doce años en motocicletas y ciclomotores. Los siete años no son
    la regla, sino una excepción para cuando conduce el padre, la madre, el tutor o un mayor de edad
    autorizado por ellos.
  sources: [LSV art. 13.5, RGC art. 12.1]
  frequent: true

- id: pasajero-carga-006
  section: Niños en la moto
  text: Un padre quiere llevar a su hijo de ocho años como muestra la imagen. ¿Está permitido?
  picture:
    name: rider-child-in-front
    alt: Un niño con casco va sentado sobre el depósito de una motocicleta, entre el conductor y el manillar.
  options:
    - right: No, el niño nunca puede ocupar ese lugar.
    - wrong: Sí, porque conduce su padre y el niño lleva casco.
    - wrong: Sí, si circula despacio y por vías urbanas.
  explanation: >-
    En ningún caso puede ir un pasajero entre el conductor y el manillar: estorba el manejo y se
    golpearía en una frenada. Con ocho años puede viajar con su padre, pero en el asiento trasero y con
    los pies en los reposapiés.
  sources: [RGC art. 12.1, RGC art. 12.2]
  frequent: true

- id: pasajero-carga-007
  section: Niños en la moto
  text: Una niña de nueve años lleva casco de protección homologado y llega bien a los reposapiés. ¿Puede ir de pasajera por carretera en la motocicleta biplaza que conduce su madre?
  options:
    - wrong: No, a esa edad solo puede ir por poblado.
    - right: Sí, sentada a horcajadas detrás de ella.
    - wrong: No, hasta que cumpla doce años.
  explanation: >-
    A partir de los siete años se puede viajar en moto si conduce el padre, la madre o el tutor, con
    casco homologado y en la postura reglamentaria. La excepción vale en cualquier vía, no solo en
    ciudad.
  sources: [LSV art. 13.5, RGC art. 12.2]
  frequent: true

- id: pasajero-carga-008
  section: Niños en la moto
  text: Usted tiene 17 años y el permiso de la clase A1. Con autorización de sus padres, ¿puede llevar en la motocicleta a su hermano de diez años?
  options:
    - wrong: Sí, si lleva la autorización por escrito.
    - wrong: No, porque los padres no pueden autorizar a otra persona.
    - right: No, porque usted no es mayor de edad.
  explanation: >-
    Los padres solo pueden autorizar a una persona mayor de edad para llevar a un niño de entre siete y
    once años. Ni el parentesco ni un permiso firmado salvan ese requisito: con 17 años, el pasajero
    debe tener al menos doce.
  sources: [LSV art. 13.5, RGC art. 12.2]

- id: pasajero-carga-009
  section: Niños en la moto
  text: Un motorista de 35 años quiere llevar de pasajero a su sobrino de diez. Además de cumplir las normas sobre casco y postura, necesita...
  options:
    - right: que lo autoricen los padres o el tutor del niño.
    - wrong: que el niño mida al menos 135 centímetros.
    - wrong: tener dos años de antigüedad en el permiso.
  explanation: >-
    Quien no es padre, madre ni tutor del niño debe ser mayor de edad y contar con su autorización,
    aunque sea de la familia. No se pide antigüedad en el permiso, y los 135 cm son una medida de las
    sillas infantiles de los coches.
  sources: [LSV art. 13.5, RGC art. 12.2, RGC art. 117.1]

- id: pasajero-carga-010
  section: Niños en la moto
  text: ¿Puede un niño de cinco años viajar en el sidecar de la motocicleta que conduce su padre?
  options:
    - wrong: Sí, si lleva un casco de protección homologado de su talla.
    - right: No, con esa edad no puede ir ni siquiera en el sidecar.
    - wrong: Sí, porque en el sidecar no hay edad mínima.
  explanation: >-
    Las edades mínimas son las mismas con sidecar que sin él: doce años como regla y siete si conduce el
    padre, la madre, el tutor o un adulto autorizado. Por debajo de los siete años no hay ninguna
    excepción.
  sources: [LSV art. 13.5]

- id: pasajero-carga-012
  section: Qué debe hacer el pasajero
  text: Cuando la motocicleta se detiene ante un semáforo en rojo, el acompañante debe...
  options:
    - right: mantener los pies en los reposapiés.
    - wrong: apoyar los dos pies en el suelo para ayudar a sostenerla.
    - wrong: bajar el mismo pie que el conductor.
  explanation: >-
    La moto la sostiene solo el conductor. Si el pasajero baja un pie o los dos, mueve el peso sin
    avisar y puede quedar mal sentado al arrancar. En las detenciones conserva la misma postura que en
    marcha.
  frequent: true

- id: pasajero-carga-013
  section: Qué debe hacer el pasajero
  text: ¿En qué orden conviene que el pasajero suba a la motocicleta y baje de ella?
  options:
    - right: Sube después que el conductor y baja antes.
    - wrong: Sube antes que el conductor y baja después.
    - wrong: Sube y baja antes que el conductor.
  explanation: >-
    El conductor tiene que estar sentado, con los pies en el suelo y la moto frenada, cada vez que el
    pasajero sube o baja. Así aguanta el cambio de peso; sin nadie a los mandos, la moto podría volcar.

- id: pasajero-carga-014
  section: Qué debe hacer el pasajero
  text: ¿Dónde conviene que ponga las manos el acompañante para sujetarse en la motocicleta?
  options:
    - wrong: En los hombros del conductor.
    - wrong: En los brazos del conductor, junto a los codos.
    - right: En la cintura del conductor.
  explanation: >-
    Agarrado a la cintura, el pasajero nota los movimientos del conductor y los sigue sin estorbarle;
    también sirven las asas de la moto. Si se sujeta a los hombros o a los brazos, cada tirón llega al
    manillar.

- id: pasajero-carga-015
  section: Conducir con más peso
  text: Al llevar un pasajero, como en la imagen, el centro de gravedad del conjunto...
  picture:
    name: rider-passenger
    alt: Una motocicleta vista de lado, con el conductor y un pasajero sentado detrás de él.
  options:
    - wrong: se desplaza hacia delante.
    - right: se desplaza hacia atrás.
    - wrong: no cambia de sitio.
  explanation: >-
    El pasajero va sentado casi encima de la rueda trasera, de modo que esta recibe la mayor parte del
    peso añadido y la delantera queda, en proporción, más ligera. Por eso cambian el tacto de la
    dirección y la forma de frenar.
  frequent: true

- id: pasajero-carga-016
  section: Conducir con más peso
  text: Cuando lleva un acompañante, ¿puede usar el freno posterior con más intensidad que cuando viaja solo?
  options:
    - right: Sí, porque la rueda trasera tarda más en bloquearse.
    - wrong: No, porque la rueda trasera se bloquea antes.
    - wrong: Sí, y conviene no usar el freno delantero.
  explanation: >-
    El peso del pasajero aprieta la rueda trasera contra el asfalto, así que admite más frenada antes de
    patinar. Aun así, al frenar el peso sigue pasando a la rueda delantera: hay que usar los dos frenos.
  frequent: true

- id: pasajero-carga-018
  section: Conducir con más peso
  text: Va a adelantar a un camión llevando un pasajero. Frente a la misma maniobra en solitario, necesitará...
  options:
    - right: más tiempo y más espacio libre.
    - wrong: menos espacio, porque la rueda trasera agarra mejor.
    - wrong: el mismo espacio, con una relación de marchas más corta.
  explanation: >-
    El mismo motor tiene que mover más peso, por lo que la moto gana velocidad más despacio y pasa más
    tiempo junto al camión. Reducir una marcha ayuda, pero no devuelve la aceleración que tiene con una
    sola persona.

- id: pasajero-carga-019
  section: Conducir con más peso
  text: Va a viajar con acompañante y con las maletas llenas. ¿Conviene adaptar al peso la presión de inflado de los neumáticos?
  options:
    - wrong: No, debe ser la misma con cualquier carga.
    - right: Sí, suele haber que subirla, según el manual.
    - wrong: Sí, hay que bajarla para que apoyen mejor.
  explanation: >-
    A plena carga el neumático se aplasta y se calienta más, y por eso el fabricante suele indicar una
    presión mayor, sobre todo detrás. Quitar aire agravaría la deformación y restaría estabilidad.
  frequent: true

- id: pasajero-carga-020
  section: Conducir con más peso
  text: Para saber si una motocicleta respeta su masa máxima autorizada, a su propio peso hay que sumarle...
  options:
    - wrong: el del equipaje, sin contar a las personas.
    - wrong: el del pasajero y el del equipaje, sin contar al conductor.
    - right: el de todos los ocupantes y el del equipaje.
  explanation: >-
    La masa máxima autorizada es el tope para la moto con todo lo que lleva encima: conductor, pasajero
    y carga. No puede superarse en ningún caso, aunque se respeten las plazas y el equipaje no
    sobresalga.
  sources: [RGC art. 9.1, LSV anexo I.36, LSV anexo I.37]

- id: pasajero-carga-021
  section: Cuánto puede sobresalir la carga
  text: En esta motocicleta, de menos de un metro de anchura, ¿cuánto puede medir como máximo cada distancia marcada?
  picture:
    name: moto-load-width
    alt: Una moto vista desde atrás con una caja ancha. Dos flechas van desde la línea central de la moto hasta cada extremo de la caja.
  options:
    - wrong: 0,25 metros.
    - wrong: 0,40 metros.
    - right: 0,50 metros.
  explanation: >-
    La carga puede llegar hasta 0,50 metros a cada lado del eje longitudinal, la línea que recorre la
    moto por el centro. Los 0,25 metros son el límite por detrás, y los 0,40 corresponden a ciertas
    cargas de los vehículos de mercancías.
  sources: [RGC art. 15.4, RGC art. 15.2.b]
  frequent: true

- id: pasajero-carga-022
  section: Cuánto puede sobresalir la carga
  text: En una motocicleta de menos de un metro de anchura, la carga puede sobresalir por la parte posterior, como máximo...
  picture:
    name: moto-load-rear
    alt: Una moto vista de lado con una caja que asoma por detrás. Una flecha marca la distancia entre el final de la moto y el de la caja.
  options:
    - right: 0,25 metros.
    - wrong: 0,50 metros.
    - wrong: un 15 % de la longitud de la moto.
  explanation: >-
    Por detrás, el límite es una medida fija de 0,25 metros, sea cual sea la longitud de la moto. Los
    0,50 metros se aplican a cada lado del eje, y el 15 % es el margen de los turismos para cargas
    indivisibles.
  sources: [RGC art. 15.4, RGC art. 15.3]
  frequent: true

- id: pasajero-carga-023
  section: Cuánto puede sobresalir la carga
  text: Lleva una caña de pescar bien sujeta en una motocicleta de 80 cm de anchura. ¿Puede sobresalir por la parte anterior?
  options:
    - wrong: Sí, hasta 0,25 metros.
    - wrong: Sí, hasta un tercio de la longitud de la moto, por ser indivisible.
    - right: No, por delante no puede sobresalir nada.
  explanation: >-
    En los vehículos de menos de un metro de anchura ninguna carga puede rebasar el extremo delantero,
    aunque sea indivisible. El margen de 0,25 metros existe solo por detrás, y el del tercio es de los
    vehículos de mercancías.
  sources: [RGC art. 15.4, RGC art. 15.2.a]

- id: pasajero-carga-025
  section: Cuánto puede sobresalir la carga
  text: Un paquete sobresale 20 cm por detrás de una motocicleta de menos de un metro de anchura. ¿Es obligatorio señalizarlo con el panel V-20?
  options:
    - wrong: Sí, igual que en un turismo.
    - right: No, pero su extremo debe ir resguardado.
    - wrong: Sí, cuando se circule por vías interurbanas.
  explanation: >-
    El panel V-20 se exige a la carga que sobresale de turismos y vehículos de mercancías, no a la de
    los que miden menos de un metro de ancho. Sí hay que resguardar el extremo saliente para reducir los
    daños de un roce o un golpe.
  sources: [RGC art. 15.4, RGC art. 15.5, RGC art. 15.6]

- id: pasajero-carga-027
  section: Cómo colocar el equipaje
  text: Tiene que llevar un objeto pequeño, pero pesado. ¿En cuál de estos lugares afecta menos a la estabilidad?
  picture:
    name: moto-luggage-numbered
    alt: "Una moto vista de lado con tres bultos: 1, un baúl detrás del asiento; 2, una bolsa sobre el depósito; 3, una bolsa encima del baúl."
  options:
    - wrong: En el 1, dentro del baúl.
    - right: En el 2, sobre el depósito.
    - wrong: En el 3, atado sobre el baúl.
  explanation: >-
    El peso debe ir lo más bajo y centrado posible. Sobre el depósito queda entre las dos ruedas, cerca
    del centro de gravedad; en el baúl, y más aún encima de él, queda alto y retrasado y hace palanca
    sobre la moto.

- id: pasajero-carga-028
  section: Cómo colocar el equipaje
  text: Si la motocicleta lleva dos maletas laterales, el peso del equipaje debe ir...
  options:
    - wrong: sobre todo en la derecha, más alejada del tráfico.
    - wrong: sobre todo en la izquierda, junto al caballete.
    - right: repartido entre las dos de forma parecida.
  explanation: >-
    Una maleta mucho más pesada que la otra hace que la moto tire hacia ese lado y responda de forma
    distinta en cada curva. Lo correcto es igualarlas y poner en el fondo los objetos que más pesan.
  frequent: true

- id: pasajero-carga-029
  section: Cómo colocar el equipaje
  text: ¿Qué efecto puede tener un baúl trasero muy cargado?
  options:
    - wrong: La rueda delantera gana adherencia en las curvas.
    - right: La dirección se aligera y el manillar puede oscilar.
    - wrong: La motocicleta es más estable a velocidad alta.
  explanation: >-
    El baúl queda alto y por detrás de la rueda trasera, de modo que su peso hace palanca y descarga la
    delantera. Esta pierde agarre y la moto se vuelve menos estable, sobre todo al acelerar o al ir
    deprisa.

- id: pasajero-carga-030
  section: Con remolque
  text: Esta motocicleta tiene una masa en vacío de 180 kg y una masa máxima autorizada de 380 kg. En carretera, ¿cuánto puede pesar como máximo su remolque?
  picture:
    name: moto-trailer
    alt: Una motocicleta arrastra un pequeño remolque cerrado.
  options:
    - right: 90 kg.
    - wrong: 180 kg.
    - wrong: 190 kg.
  explanation: >-
    El remolque no puede superar el 50 % de la masa en vacío de la moto, y la mitad de 180 kg son 90 kg.
    El error típico es calcular la mitad de la masa máxima autorizada, que incluye a los ocupantes y el
    equipaje.
  sources: [RGC art. 12.3]

- id: pasajero-carga-031
  section: Con remolque
  text: Por vías interurbanas, una motocicleta puede arrastrar un remolque...
  options:
    - right: solo de día y sin condiciones que reduzcan la visibilidad.
    - wrong: de día o de noche, con el alumbrado del remolque encendido.
    - wrong: de día, aunque haya niebla o llueva con fuerza.
  explanation: >-
    Deben darse las dos condiciones a la vez: que sea de día y que nada disminuya la visibilidad. Las
    luces del remolque no permiten circular de noche, y la niebla o la lluvia intensa lo impiden aunque
    sea mediodía.
  sources: [RGC art. 12.3.a]
  frequent: true

- id: pasajero-carga-032
  section: Con remolque
  text: ¿Puede viajar una persona en el remolque que arrastra una motocicleta por carretera?
  options:
    - wrong: Sí, si es mayor de doce años y lleva casco.
    - right: No.
      was: No, en ningún caso.
    - wrong: Sí, si el remolque tiene asiento y cinturón.
  explanation: >-
    El remolque de una moto sirve para llevar cosas, nunca personas, tengan la edad que tengan y lleven o no
    casco. No hay que confundirlo con el sidecar, que sí cuenta con una plaza autorizada.
  sources: [RGC art. 12.3.c]

- id: pasajero-carga-033
  section: Con sidecar
  text: En una motocicleta con sidecar, ¿puede viajar un pasajero detrás del conductor si el sidecar ya va ocupado?
  options:
    - wrong: No, solo se admite un acompañante en total.
    - right: Sí, si el permiso de circulación recoge esas plazas.
    - wrong: Sí, pero uno de los dos debe ser menor de edad.
  explanation: >-
    La norma admite un pasajero detrás del conductor además del ocupante del sidecar, es decir, tres
    personas. La condición es que la documentación de la moto lo permita; no hace falta que ninguno sea
    menor.
  sources: [RGC art. 12.1, RGC art. 9.1]
  frequent: true

- id: pasajero-carga-034
  section: Con sidecar
  text: Con una motocicleta como esta, ¿dónde hay más riesgo de que la rueda del sidecar se levante del suelo?
  picture:
    name: moto-sidecar
    alt: Una motocicleta vista desde atrás, con un sidecar acoplado a su lado derecho.
  options:
    - wrong: En las curvas a la izquierda.
    - right: En las curvas a la derecha.
    - wrong: Al frenar con fuerza en una recta.
  explanation: >-
    En una curva, el peso se va hacia el exterior. Al girar a la derecha, el sidecar queda por dentro,
    se descarga y puede levantarse, más aún si va vacío. Al girar a la izquierda ocurre lo contrario: su
    rueda recibe más peso.

- id: pasajero-carga-035
  section: Con sidecar
  text: ¿Cambia la técnica para tomar las curvas cuando la motocicleta lleva sidecar?
  options:
    - wrong: No, se inclina igual, aunque a menor velocidad.
    - wrong: Sí, hay que inclinarla más para compensar su peso.
    - right: Sí, se gira con el manillar, porque no puede inclinarse.
  explanation: >-
    Al apoyarse en tres ruedas, el conjunto no se inclina como una moto de dos: se dirige girando el
    manillar hacia la curva. Además, reacciona de forma distinta a cada lado, por lo que conviene
    practicar antes de salir al tráfico.

- id: pasajero-carga-036
  section: Con sidecar
  text: Al acelerar con fuerza, una motocicleta con el sidecar a la derecha tiende a...
  options:
    - wrong: desviarse hacia la izquierda.
    - right: desviarse hacia la derecha.
    - wrong: seguir recta, por ir sobre tres ruedas.
  explanation: >-
    El motor empuja la moto, mientras que el sidecar se queda atrás por su inercia y hace girar el
    conjunto hacia su lado. El desvío a la izquierda aparece al frenar, cuando un sidecar sin freno
    tiende a seguir avanzando.

- id: pasajero-carga-037
  section: Circular en grupo
  text: Varias motocicletas viajan juntas por un tramo recto. ¿Cuál de estas formaciones deben adoptar?
  picture:
    name: road-group-formations
    alt: "Motos en un carril, de tres formas: 1, por parejas, una al lado de otra; 2, alternadas a izquierda y derecha, con huecos; 3, en fila, casi tocándose."
  options:
    - wrong: La número 1.
    - right: La número 2.
    - wrong: La número 3.
  explanation: >-
    Una detrás de otra, escalonadas y guardando la distancia de seguridad, todas ven lo que ocurre delante y
    tienen sitio para frenar o esquivar. En paralelo no se debe circular, y en una fila apretada cualquier
    frenazo acaba en alcance.

- id: pasajero-carga-038
  section: Circular en grupo
  text: En un grupo de motocicletas de potencias muy distintas, ¿cuál conviene que vaya delante?
  options:
    - right: La menos potente, para que todas sigan su ritmo.
    - wrong: La más potente, para que nadie la retenga.
    - wrong: La que acelere mejor, para iniciar los adelantamientos.
  explanation: >-
    Si abre la marcha la moto menos potente, todas pueden seguir su ritmo sin esfuerzo. Detrás de otras
    más rápidas se iría quedando descolgada, y su conductor acabaría arriesgando en curvas y
    adelantamientos para alcanzar al resto.
  frequent: true

- id: pasajero-carga-039
  section: Circular en grupo
  text: Doce motoristas van a hacer juntos una ruta por carreteras convencionales. ¿Cómo es aconsejable que se organicen?
  options:
    - right: En subgrupos de tres o cuatro, separados entre sí.
    - wrong: En un grupo compacto, para que nadie se intercale.
    - wrong: En dos filas paralelas, para ocupar menos carretera.
  explanation: >-
    Una columna larga es difícil de adelantar y provoca frenazos en cadena. Los grupos pequeños y
    espaciados se integran mejor en el tráfico y, si se han acordado antes la ruta y las paradas, nadie
    tiene que correr para no perderse.
  frequent: true

- id: pasajero-carga-040
  section: Circular en grupo
  text: ¿Están obligadas a guardar entre sí la distancia de seguridad las motocicletas que circulan en grupo?
  options:
    - right: Sí.
      was: Sí, cada una debe poder detenerse sin chocar.
    - wrong: No, tienen la misma excepción que los ciclistas.
    - wrong: No, si todas circulan a la misma velocidad.
  explanation: >-
    Todo conductor debe dejar espacio para detenerse si el de delante frena de golpe, y viajar juntos no
    rebaja esa distancia. La excepción para ir en grupo sin separación es solo de las bicicletas y no
    alcanza a las motos.
  sources: [RGC art. 54.1]

- id: pasajero-carga-041
  section: Circular en grupo
  text: Su grupo va por una carretera de un carril por sentido, con poco tráfico y donde se permite adelantar. Un turismo quiere pasarlos. ¿Qué deben hacer?
  options:
    - wrong: Juntarse para que los adelante a todos de una vez.
    - wrong: Circular por el arcén hasta que pase.
    - right: Mantener huecos para que pueda intercalarse.
  explanation: >-
    Quien sigue a otro vehículo sin intención de adelantarlo debe dejar sitio para que un tercero
    adelante con seguridad. Cerrar el grupo obliga al turismo a pasar mucho tiempo en el carril
    contrario, y las motos no pueden ir por el arcén para dejarle paso.
  sources: [RGC art. 54.2, RGC art. 54.3, RGC art. 30.1]

- id: pasajero-carga-042
  section: Circular en grupo
  text: En una salida en grupo, dos motoristas echan una carrera por una carretera abierta al tráfico. ¿Es una infracción aunque no superen el límite de velocidad?
  options:
    - wrong: No, mientras no invadan el sentido contrario.
    - wrong: Sí, una infracción leve.
    - right: Sí, una infracción muy grave.
  explanation: >-
    Las competiciones de velocidad no autorizadas están prohibidas en las vías públicas. Participar ya
    es una infracción muy grave, con 500 € de multa y pérdida de 6 puntos, aunque no se rebase el límite
    ni se salga del carril.
  sources: [RGC art. 55.2, LSV art. 77.g, LSV art. 80.1, LSV anexo II.4]

- id: pasajero-carga-101
  section: Circular en grupo
  text: Las conductas competitivas entre los motoristas de un grupo aumentan el riesgo de accidente...
  options:
    - wrong: en las carreteras con curvas, pero no en las autovías.
    - right: en cualquier vía, sea el grupo grande o pequeño.
    - wrong: en los grupos grandes, pero no entre dos motocicletas.
  explanation: >-
    Picarse lleva a correr más, acortar las distancias y adelantar sin margen. Para eso bastan dos motos, y
    ocurre igual en una autovía o en una avenida que en un puerto de montaña.
  frequent: true

- id: pasajero-carga-102
  section: Circular en grupo
  text: Dos motocicletas viajan juntas por un carril ancho. ¿Es correcto que circulen en paralelo dentro de él?
  options:
    - wrong: Sí, en columna de a dos, como los ciclistas.
    - wrong: Sí, si el tramo es recto y tiene buena visibilidad.
    - right: No, deben ir una detrás de otra.
  explanation: >-
    Una al lado de otra, ninguna tiene sitio para esquivar un bache o corregir un golpe de viento, y un roce
    tira a las dos. Por ancho y recto que sea el carril, se va en fila, algo escalonadas. La columna de a
    dos es cosa de las bicicletas.
  frequent: true

- id: pasajero-carga-103
  section: Con sidecar
  text: Con carácter general, ¿cuántas personas pueden viajar dentro del sidecar de una motocicleta?
  options:
    - right: Una únicamente.
    - wrong: Dos, cuando una de ellas es menor de doce años.
    - wrong: Ninguna, porque está destinado al equipaje.
  explanation: >-
    El sidecar lleva un solo ocupante, y un niño cuenta como una persona: no puede ir en brazos de otra. Con
    el conductor y el pasajero del asiento trasero suman tres, si el permiso de circulación recoge esas
    plazas.
  sources: [RGC art. 12.1, RGC art. 9.1]

- id: pasajero-carga-104
  section: Conducir con más peso
  text: Al efectuar un frenado brusco llevando un acompañante, ¿se traslada peso a la rueda delantera?
  options:
    - right: Sí, y por eso el freno delantero sigue siendo necesario.
    - wrong: No, el acompañante lo mantiene sobre la rueda posterior.
    - wrong: Sí, y por eso debe usarse solo el freno posterior.
  explanation: >-
    En toda frenada el peso se va hacia delante, también el del pasajero, que además empuja al conductor.
    Con él la rueda trasera admite más freno que de costumbre, pero la delantera sigue cargándose y hay que
    frenar con las dos.

- id: pasajero-carga-105
  section: Conducir con más peso
  text: Con acompañante y equipaje, la parte posterior de la motocicleta se hunde. ¿Qué reglaje es el adecuado?
  options:
    - wrong: Ablandar la suspensión trasera y subir el haz del faro.
    - right: Endurecer la suspensión trasera y revisar la altura del faro.
    - wrong: Ablandar la suspensión trasera y disminuir la presión de inflado.
  explanation: >-
    Una suspensión trasera más dura, ajustada según el manual, devuelve la moto a su altura. Hundida de
    atrás, el faro apunta hacia arriba y deslumbra, así que también se revisa. Ablandarla o quitar aire la
    haría más inestable.

- id: pasajero-carga-106
  section: Con remolque
  text: Ha anochecido y la autovía por la que va a circular está bien iluminada. ¿Puede arrastrar un remolque con su motocicleta?
  options:
    - wrong: Sí, si disminuye un 10 % la velocidad.
    - right: No, aunque la vía tenga alumbrado.
    - wrong: Sí, porque la iluminación asegura la visibilidad.
  explanation: >-
    Una moto solo puede llevar remolque de día, y las farolas no convierten la noche en día. Reducir un 10 %
    la velocidad y tener buena visibilidad son condiciones que se suman a esa, no formas de librarse de
    ella.
  sources: [RGC art. 12.3.a, RGC art. 12.3.b]

- id: pasajero-carga-107
  section: Con remolque
  text: De día y con buena visibilidad, ¿está permitido que una motocicleta arrastre un remolque por carretera?
  options:
    - wrong: Sí, si no supera el 50 % de la masa máxima autorizada de la motocicleta.
    - wrong: No, únicamente pueden hacerlo las que llevan sidecar.
    - right: Sí, si no supera el 50 % de la masa en vacío de la motocicleta.
  explanation: >-
    El límite es la mitad de la masa en vacío, sin ocupantes ni carga, y no de la máxima autorizada, mucho
    mayor. La regla vale también para los vehículos de tres ruedas y los ciclomotores. El Reglamento de
    Vehículos aún dice que un ciclomotor no puede llevar remolque, pero prevalece el de Circulación, que es
    posterior.
  sources: [RGC art. 12.3, RGVeh art. 21.3]
  frequent: true

- id: pasajero-carga-108
  section: Cuánto puede sobresalir la carga
  text: En una motocicleta de anchura inferior a un metro, los 0,50 metros que puede sobresalir lateralmente la carga se miden desde...
  options:
    - wrong: el extremo del manillar de cada lado.
    - right: el eje longitudinal del vehículo.
    - wrong: el borde exterior de cada reposapiés.
  explanation: >-
    Se cuenta desde la línea que recorre la moto por el centro, de delante atrás, y no desde su costado ni
    desde el manillar. Por eso la carga nunca puede medir más de un metro de ancho en total.
  sources: [RGC art. 15.4]

- id: pasajero-carga-109
  section: Cómo colocar el equipaje
  text: Para que afecte lo menos posible a la estabilidad de la motocicleta, el equipaje debe colocarse...
  options:
    - right: bajo y cerca del centro de gravedad.
    - wrong: alto y justo detrás del conductor, al abrigo del viento.
    - wrong: bajo y lo más atrás posible, para ganar tracción.
  explanation: >-
    Cuanto más bajo y centrado va el peso, menos cambia el comportamiento de la moto. En alto cuesta más
    sostenerla e inclinarla, y muy atrás hace palanca y quita agarre a la rueda delantera.
  frequent: true

- id: pasajero-carga-110
  section: Con sidecar
  text: Una motocicleta lleva a su derecha un sidecar cuya rueda no tiene freno. En un frenado brusco, el conjunto tiende a...
  options:
    - wrong: girar hacia el lado del sidecar.
    - wrong: mantener la trayectoria, por apoyarse en tres ruedas.
    - right: girar hacia el lado contrario al sidecar.
  explanation: >-
    La moto frena, pero el sidecar sigue empujando por inercia e intenta adelantarla, de modo que el
    conjunto se va a la izquierda. Hacia el lado del sidecar se desvía al acelerar, cuando este se queda
    atrás.

- id: pasajero-carga-111
  section: Circular en grupo
  text: En un grupo de motoristas, ¿quién conviene que cierre la marcha?
  options:
    - right: Un conductor con mucha experiencia.
    - wrong: El conductor con menos experiencia.
    - wrong: El de la motocicleta menos potente.
  explanation: >-
    El último ve a todo el grupo, ayuda si alguien tiene un problema y es quien más terreno debe recuperar
    tras un cruce, así que conviene que sea experto. Un novato o la moto menos potente se quedarían
    descolgados.

- id: pasajero-carga-113
  section: Circular en grupo
  text: La motocicleta que le precede en su grupo inicia un adelantamiento. ¿Puede usted adelantar también?
  options:
    - wrong: Sí, pegado a ella, porque el grupo cuenta como un solo vehículo.
    - right: Sí, si comprueba por sí mismo que tiene espacio y tiempo.
    - wrong: No, hasta que el primero del grupo se lo indique con el brazo.
  explanation: >-
    En grupo se adelanta de uno en uno y cada conductor decide por su cuenta. El hueco que le sirve al de
    delante puede haberse cerrado para el siguiente, y ninguna seña de un compañero sustituye a la propia
    comprobación.
  sources: [RGC art. 84.1]

- id: pasajero-carga-115
  section: Cómo colocar el equipaje
  text: Una bolsa bien sujeta, que no sobresale de la motocicleta, tapa uno de los indicadores de dirección posteriores. ¿Puede circular así?
  options:
    - wrong: Sí, si advierte con el brazo las maniobras hacia ese lado.
    - right: No, debe colocarla de otra forma.
    - wrong: Sí, de día y con buena visibilidad.
  explanation: >-
    La carga no puede ocultar ningún dispositivo de alumbrado o de señalización, ni la matrícula, de día
    ni de noche. Las señales con el brazo no autorizan a taparlos: hay que cambiar de sitio el equipaje antes
    de salir.
  sources: [RGC art. 14.1.d]
