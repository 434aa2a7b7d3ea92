- id: accidentes-034
  section: Socorrer al herido
  text: Si un herido consciente tiene frío y pide de beber, lo correcto es...
  options:
    - wrong: abrigarlo y darle agua a pequeños sorbos.
    - wrong: abrigarlo y darle una bebida caliente, sin alcohol.
    - right: abrigarlo y no darle nada de beber.
  explanation: >-
    Un herido pierde calor deprisa, incluso en verano, y hay que taparlo sin moverlo. No se le da agua,
    comida ni medicamentos: podría vomitar y atragantarse, tener lesiones internas o necesitar una
    operación urgente.
  frequent: true

- id: accidentes-032
  section: Socorrer al herido
  text: Si puede hacerlo sin ponerse en peligro, ¿debe mover a un herido tendido junto a un vehículo que empieza a arder?
  options:
    - wrong: No, debe esperar a que lo muevan los sanitarios.
    - wrong: Sí, sentándolo primero para cargarlo al hombro.
    - right: Sí, con la cabeza, el cuello y el tronco alineados.
  explanation: >-
    La regla de no mover a un herido cede ante un peligro inmediato, como un incendio. Se le aleja lo
    justo, como un bloque y sin doblarle la columna; sentarlo o cargarlo al hombro podría dañarle la
    médula.
  frequent: true

- id: siniestros-auxilio-019
  section: Socorrer al herido
  text: Como norma general, ¿debe trasladar en su turismo a un herido grave hasta el hospital?
  options:
    - wrong: Sí, si así llega antes que la ambulancia.
    - right: No.
      was: No, salvo que sea imposible conseguir ayuda sanitaria.
    - wrong: Sí, cuando el propio herido lo pide.
  explanation: >-
    Meter a un herido en un coche, doblado y sin atención durante el viaje, puede agravar sus lesiones
    aunque se gane tiempo o él lo pida. El traslado corresponde a los sanitarios, y el vehículo
    particular queda para cuando es imposible conseguir ayuda.

- id: siniestros-auxilio-001
  section: Los factores de riesgo
  text: En el tráfico, un factor de riesgo se define como...
  options:
    - wrong: todo lo que está prohibido por una norma de circulación.
    - right: todo lo que aumenta la probabilidad de sufrir un accidente.
    - wrong: todo daño que puede quedar como consecuencia de un accidente.
  explanation: >-
    Un factor de riesgo hace más probable el accidente, y puede estar en la persona, en el vehículo o en
    la vía. No tiene por qué ser una infracción: una placa de hielo o un resfriado también lo son. Las
    consecuencias son los costes.
  frequent: true

- id: siniestros-auxilio-002
  section: Los factores de riesgo
  text: ¿Cómo influye en los accidentes circular a una velocidad excesiva?
  options:
    - wrong: Aumenta su gravedad, pero no su probabilidad.
    - wrong: Aumenta su probabilidad, pero no su gravedad.
    - right: Aumenta tanto su probabilidad como su gravedad.
  explanation: >-
    A más velocidad queda menos tiempo para reaccionar y hacen falta más metros para detenerse, así que
    el accidente es más probable. Además, el golpe libera mucha más energía y las lesiones son peores.
    Vale también para la velocidad inadecuada, aunque no supere el límite.
  frequent: true

- id: siniestros-auxilio-003
  section: Los factores de riesgo
  text: De los tres grandes factores de riesgo, ¿cuál está detrás de un menor número de accidentes?
  options:
    - right: El vehículo.
    - wrong: La vía y su entorno.
    - wrong: El conductor.
  explanation: >-
    Las mejoras de diseño han hecho del fallo mecánico la causa menos frecuente, y muchos de los que
    quedan se deben a falta de mantenimiento. La vía y el tiempo ocupan el segundo puesto, muy por
    detrás del factor humano.

- id: siniestros-auxilio-004
  section: Los factores de riesgo
  text: ¿Disminuye el riesgo de accidente en un turismo dotado de los sistemas de seguridad más modernos?
  options:
    - wrong: Sí, tanto que puede circular más deprisa sin más riesgo.
    - right: Sí, si el conductor no se confía ni asume más riesgos.
    - wrong: No, su función es reducir las lesiones tras el choque.
  explanation: >-
    Muchos sistemas ayudan a evitar el accidente, por ejemplo impidiendo que las ruedas se bloqueen al
    frenar. Pero ninguno corrige un mal uso del vehículo: si el conductor corre más por sentirse
    protegido, la ventaja desaparece.

- id: siniestros-auxilio-005
  section: Los factores de riesgo
  text: ¿Puede el conductor evitar los accidentes relacionados con el mal estado de la vía?
  options:
    - wrong: No, evitarlos corresponde a quien conserva la vía.
    - wrong: Sí, todos, si respeta la velocidad máxima y las señales.
    - right: Sí, muchos, si adapta la velocidad y la distancia.
  explanation: >-
    El conductor no puede arreglar un firme deteriorado, pero sí ir más despacio y dejar más espacio.
    Respetar el límite no basta: es un máximo pensado para buenas condiciones y puede resultar excesivo
    con baches, grava o hielo.

- id: siniestros-auxilio-009
  section: Lo que cuestan los accidentes
  text: Los daños que un accidente causa en una barrera de la vía y en el medio ambiente forman parte de los costes...
  options:
    - right: materiales.
    - wrong: administrativos.
    - wrong: sanitarios.
  explanation: >-
    Los costes materiales son los daños en los vehículos y su carga, en la vía y en el medio ambiente.
    Los sanitarios corresponden a la atención de los heridos, y los administrativos, al trabajo de
    policías, bomberos, juzgados y aseguradoras.
  frequent: true

- id: siniestros-auxilio-010
  section: Lo que cuestan los accidentes
  text: ¿Cuál de estos es un coste administrativo de un accidente de tráfico?
  options:
    - wrong: La rehabilitación de las personas heridas.
    - right: El trabajo de la policía de tráfico.
    - wrong: La reparación de las señales dañadas.
  explanation: >-
    Los costes administrativos son los de gestionar el accidente: policía, bomberos, juzgados y
    aseguradoras. La rehabilitación es un coste sanitario, como la ambulancia o el hospital, y reponer
    las señales es un coste material.

- id: siniestros-auxilio-011
  section: Lo que cuestan los accidentes
  text: Por el número de muertes y lesiones que causan, los accidentes de tráfico se consideran...
  options:
    - wrong: una consecuencia inevitable del aumento de vehículos.
    - wrong: un problema técnico que depende sobre todo de las carreteras.
    - right: un problema de salud pública que se puede prevenir.
  explanation: >-
    Causan tantas muertes y discapacidades como algunas grandes enfermedades, también en los países con
    buenas carreteras. No son el precio inevitable de tener más vehículos: las víctimas bajan cuando
    cambian las conductas. Aun así, la gente conoce poco sus cifras y subestima el problema.
  frequent: true

- id: siniestros-auxilio-012
  section: Dónde y cuándo ocurren
  text: En comparación con una carretera convencional, el riesgo de sufrir un accidente mortal en una autopista es...
  options:
    - right: menor, aunque se circule más deprisa.
    - wrong: mayor, porque se circula más deprisa.
    - wrong: parecido, aunque los accidentes sean de otro tipo.
  explanation: >-
    En una autopista los dos sentidos van separados y no hay cruces al mismo nivel, lo que elimina casi
    todos los choques frontales y laterales. Por eso es más segura que una carretera convencional, pese
    a la velocidad y al volumen de tráfico.

- id: siniestros-auxilio-006
  section: Los jóvenes
  text: Entre los jóvenes, las víctimas mortales de los accidentes de tráfico son...
  options:
    - right: en su mayoría hombres.
    - wrong: en su mayoría mujeres.
    - wrong: hombres y mujeres en una proporción parecida.
  explanation: >-
    Entre los 15 y los 29 años mueren en el tráfico muchos más hombres que mujeres, porque conducen más
    y asumen más riesgos. Las cifras empiezan a subir en la adolescencia, con los primeros ciclomotores.

- id: siniestros-auxilio-007
  section: Los jóvenes
  text: Cuando un conductor joven viaja con un grupo de amigos, su riesgo de accidente suele...
  options:
    - wrong: disminuir, porque se siente responsable de ellos.
    - right: aumentar, porque tiende a exhibirse.
    - wrong: aumentar, porque conduce con miedo e indecisión.
  explanation: >-
    Delante del grupo no se conduce con más miedo ni más cuidado, sino con ganas de impresionar: correr,
    apurar un adelantamiento o aceptar un reto. Los acompañantes, además, distraen. Es uno de los
    motivos de los accidentes de jóvenes en las noches de fin de semana.

- id: siniestros-auxilio-008
  section: Los jóvenes
  text: En general, los conductores jóvenes que sufren más accidentes tienden a...
  options:
    - wrong: infravalorar su capacidad y dudar en las maniobras.
    - wrong: percibir bien el riesgo, pero reaccionar con lentitud.
    - right: sobrevalorar su capacidad y percibir poco el riesgo.
  explanation: >-
    Su problema no son los reflejos, que suelen ser buenos, ni la inseguridad. Creen conducir mejor de
    lo que lo hacen y ven menos peligro del que hay, una actitud que refuerzan las películas y los
    anuncios que asocian velocidad y éxito.
  frequent: true

- id: accidentes-020
  section: Qué te exige la ley
  text: No socorrer a un herido desamparado y en peligro manifiesto y grave, pudiendo hacerlo sin riesgo propio ni ajeno, es...
  options:
    - wrong: una infracción administrativa, aunque se haya causado el accidente.
    - right: un delito, aunque no se haya causado el accidente.
    - wrong: un delito si se causó el accidente, y una infracción si no.
  explanation: >-
    Es el delito de omisión del deber de socorro, que puede cometer cualquier persona. Haber causado el
    accidente agrava la pena. Quien no pueda socorrer sin ponerse en peligro debe pedir ayuda con
    urgencia.
  sources: [CP art. 195.1, CP art. 195.2, CP art. 195.3]

- id: accidentes-023
  section: Qué te exige la ley
  text: ¿Qué está obligado a hacer si daña un turismo estacionado cuyo dueño no está?
  options:
    - wrong: Esperar allí hasta que vuelva el dueño.
    - wrong: Llamar a los agentes y esperar a que lleguen.
    - right: Hacerle llegar cuanto antes su nombre y dirección.
  explanation: >-
    Cuando solo hay daños materiales y el afectado está ausente, hay que facilitarle el nombre y la
    dirección, directamente o, si no es posible, a través de los agentes. No se exige esperar al dueño
    ni a los agentes, pero un daño pequeño no permite desentenderse.
  sources: [RGC art. 129.2.f]

- id: accidentes-024
  section: Qué te exige la ley
  text: ¿Es obligatorio avisar a los agentes si tras un choque solo hay rasguños claramente leves, la circulación es segura y ningún implicado lo pide?
  options:
    - right: No.
      was: No, en ese caso no es necesario.
    - wrong: Sí, porque hay una persona herida.
    - wrong: Sí, salvo que ocurra en una vía urbana.
  explanation: >-
    Como norma general, si hay heridos se avisa a los agentes y se les espera. La excepción, en
    cualquier vía, exige tres cosas a la vez: heridas claramente leves, seguridad de la circulación
    restablecida y que ningún implicado lo solicite.
  sources: [RGC art. 129.2.e]

- id: accidentes-022
  section: Qué te exige la ley
  text: En un accidente con un herido grave, ¿se pueden mover los vehículos antes de que lleguen los agentes?
  options:
    - right: Solo si lo exige la seguridad de los heridos o del tráfico.
    - wrong: Sí, si antes se hacen fotografías de su posición.
    - wrong: No, deben quedarse como están aunque supongan un peligro.
  explanation: >-
    Con muertos o heridos graves hay que conservar la posición de los vehículos y las huellas, que
    sirven para aclarar responsabilidades, y unas fotos no eximen de ello. Pero la seguridad de los
    heridos y de la circulación está por encima de las pruebas.
  sources: [RGC art. 129.2.c]

- id: siniestros-auxilio-013
  section: Qué te exige la ley
  text: Tras un choque sin heridos, ¿debe dar su identidad y los datos del vehículo al otro conductor que se los pide?
  options:
    - wrong: No, salvo que sea el culpable o se lo ordene un agente.
    - right: Sí.
      was: Sí, tenga o no la culpa del choque.
    - wrong: No, es suficiente con darle el nombre de su aseguradora.
  explanation: >-
    Todo implicado debe detenerse, ayudar a que la circulación vuelva a ser segura y dar su identidad y
    los datos del vehículo a los demás implicados que se los pidan, aunque solo haya daños materiales.
    Darlos no supone reconocer la culpa, y no hace falta que intervenga un agente ni basta con nombrar
    la aseguradora.
  sources: [RGC art. 129.2.a, RGC art. 129.2.f, RGC art. 129.2.g]

- id: siniestros-auxilio-015
  section: Qué te exige la ley
  text: Un conductor causa un accidente en el que muere una persona y, sin correr ningún peligro, huye del lugar. Esa huida es...
  options:
    - right: un delito, aunque ya no pudiera ayudar a la víctima.
    - wrong: un delito si iba bebido o drogado, y una infracción si no.
    - wrong: una infracción muy grave, porque ya no podía socorrerla.
  explanation: >-
    Quien causa un accidente con fallecidos o con lesiones importantes y se marcha voluntariamente
    comete el delito de abandono del lugar. No importa que la víctima haya muerto en el acto o que otros
    la atiendan, ni hace falta haber bebido.
  sources: [CP art. 382 bis.1]

- id: siniestros-auxilio-016
  section: Proteger y avisar
  text: Para que un turismo accidentado no cause nuevos peligros, conviene...
  options:
    - wrong: dejar el motor en marcha y accionar el freno de estacionamiento.
    - right: quitar el contacto y accionar el freno de estacionamiento.
    - wrong: quitar el contacto y dejarlo sin frenar, para poder empujarlo.
  explanation: >-
    Al quitar el contacto se apaga el motor y se reduce el riesgo de incendio. El freno de
    estacionamiento, o freno de mano, impide que el coche ruede y atropelle a alguien. Tampoco se debe
    fumar cerca, porque puede haber combustible derramado.

- id: siniestros-auxilio-018
  section: Proteger y avisar
  text: ¿Qué datos conviene tener preparados al avisar al 112 de un accidente en carretera?
  options:
    - right: La vía, el kilómetro, el sentido y cuántos heridos hay.
    - wrong: Las matrículas y las aseguradoras de los implicados.
    - wrong: La causa del accidente y la identidad de los heridos.
  explanation: >-
    Con el lugar exacto, la ayuda llega sin rodeos, y con el número y el estado de los heridos se decide
    qué medios enviar. El kilómetro figura en los postes del borde de la carretera. Los nombres, los
    seguros y las causas pueden esperar.

- id: siniestros-auxilio-020
  section: Socorrer al herido
  text: Tras proteger el lugar del accidente y avisar al 112, ¿qué debe comprobar primero en un herido?
  options:
    - wrong: Si tiene fracturas en brazos o piernas.
    - wrong: Si puede mover el cuello y las piernas.
    - right: Si está consciente y si respira.
  explanation: >-
    Primero se comprueba lo que puede matar en minutos: se le habla para ver si responde y se observa si
    respira con normalidad. Las fracturas pueden esperar, y pedirle que se mueva podría agravar una
    lesión de columna.

- id: accidentes-036
  section: Si no respira
  text: En la reanimación cardiopulmonar de un adulto se alternan...
  picture:
    name: aid-chest-compressions
    alt: Una persona arrodillada, con los brazos rectos y las manos juntas, presiona el pecho de otra tendida boca arriba.
  options:
    - wrong: 15 compresiones y 2 ventilaciones.
    - right: 30 compresiones y 2 ventilaciones.
    - wrong: 30 compresiones y 5 ventilaciones.
  explanation: >-
    En un adulto se dan 30 compresiones en el centro del pecho, a un ritmo de 100 a 120 por minuto, y 2
    ventilaciones; las series de 15 son para niños. Boquear no cuenta como respirar. Quien no sepa
    ventilar comprime sin parar, y si hay un desfibrilador, se usa cuanto antes.

- id: accidentes-041
  section: Hemorragias, heridas y quemaduras
  text: Si un herido tiene un trozo de metal clavado en el muslo, hay que...
  options:
    - wrong: extraerlo despacio y taponar la herida.
    - right: dejarlo donde está y evitar que se mueva.
    - wrong: presionar sobre él para cortar la hemorragia.
  explanation: >-
    El propio objeto hace de tapón, y sacarlo puede desencadenar una hemorragia grave. Se sujeta con
    gasas o paños colocados alrededor, sin apretar sobre él, y se deja que lo extraigan en el hospital.

- id: siniestros-auxilio-021
  section: Hemorragias, heridas y quemaduras
  text: ¿Cómo debe enfriarse la quemadura que un herido tiene en el brazo?
  options:
    - right: Con agua corriente, durante unos 20 minutos.
    - wrong: Con agua corriente, durante unos 2 minutos.
    - wrong: Con hielo sobre la piel, durante unos 20 minutos.
  explanation: >-
    El calor sigue dañando los tejidos un buen rato, y un chorro breve no basta: hacen falta unos 20
    minutos de agua fresca, con el resto del cuerpo abrigado. El hielo lesiona más la piel. Después se
    cubre con una gasa húmeda, sin apretar, y no se revientan las ampollas.

- id: siniestros-auxilio-023
  section: Hemorragias, heridas y quemaduras
  text: Una vez enfriada una quemadura, ¿qué conviene hacer con ella?
  options:
    - wrong: Frotarla con una gasa para dejarla bien limpia.
    - wrong: Cubrirla con algodón seco y una venda apretada.
    - right: Cubrirla con una gasa limpia y húmeda, sin apretar.
  explanation: >-
    Una gasa limpia y húmeda protege la quemadura sin pegarse a ella. El algodón suelta hilos y se
    adhiere, una venda apretada oprime la zona cuando se hincha y frotar arranca la piel. La ropa que
    haya quedado pegada tampoco se retira.

- id: siniestros-auxilio-024
  section: Si está inconsciente
  text: ¿Qué debe hacerse en primer lugar con un herido que está boca arriba y no responde?
  options:
    - right: Abrirle la vía aérea, moviendo el cuello lo menos posible.
    - wrong: Colocarlo en la posición lateral de seguridad.
    - wrong: Ponerle una prenda doblada bajo la cabeza.
  explanation: >-
    La lengua o un vómito pueden estar ahogándolo: se le eleva el mentón, se le despeja la boca si hace
    falta y se comprueba si respira. La posición lateral se valora después, y solo si respira con
    normalidad. Algo bajo la cabeza dobla el cuello y cierra el paso del aire.
